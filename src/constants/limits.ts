/** Text limits count Unicode code points, as the server does. */
export const MAX_ACCOUNT_NAME_LENGTH = 40;
export const MAX_CATEGORY_NAME_LENGTH = 30;
export const MAX_ICON_NAME_LENGTH = 60;
export const MAX_KEYWORD_LENGTH = 40;
export const MAX_KEYWORD_COUNT = 100;
export const MAX_NOTE_LENGTH = 200;
export const MAX_PHRASE_LENGTH = 2000;
export const MAX_PHRASE_ITEM_COUNT = 30;
export const MAX_PLAN_ACCOUNT_COUNT = 500;

/** The largest transaction amount, in major units. */
export const MAX_AMOUNT = '999999999.99';
/** The largest absolute opening balance or valuation, in major units. */
export const MAX_BALANCE = '999999999990';

export const MIN_DATE = '1900-01-01';
export const MAX_DATE = '2199-12-31';
/** The server has no exchange rates before this month. */
export const FIRST_RATE_MONTH = '2000-01';

export const UNDO_TIMEOUT_MS = 5000;
export const REQUEST_TIMEOUT_MS = 8000;
export const MAX_RECORDING_DURATION_MS = 60_000;

export const MAX_IMPORT_BYTE_COUNT = 50 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 250_000;

/** The most occurrences that one recurring rule creates at once: ten years of a weekly rule. */
export const MAX_CATCH_UP_COUNT = 522;

export const MAX_BACKUP_MEGABYTE_COUNT = 150;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTE_COUNT * 1024 * 1024;
