import type { ResolvedRow, TransferHint } from './types';
import { normalizeText } from '../../text';
import { hasTransferWord, isCardPaymentNote, isTransferLabel } from '../cellVocabulary';
import { NOTE_SEPARATOR } from '../readTransactionRow';

/** A card payment over a long weekend arrives this many days after it leaves. */
export const MAX_TRANSFER_DAY_DISTANCE = 4;

/** Transfer labels that banks also give to a payment to someone else. */
const GENERIC_TRANSFER_LABEL = /^(transferencia|转账)/;
/** Only a card issuer thanks for a payment; "payment received" can also describe income. */
const THANKS_WORD = /thank|gracias|merci/i;

function getPayee(note: string): string {
  return note.split(NOTE_SEPARATOR, 1)[0] ?? '';
}

export function hasTransferPayee(note: string): boolean {
  const payee = getPayee(note);
  return hasTransferWord(payee) || isCardPaymentNote(payee);
}

export function getTransferHint(
  { row, otherAccount, otherAmount }: ResolvedRow,
  accountNames: ReadonlySet<string>,
): TransferHint {
  if (row.exported || otherAmount !== undefined) return 'none';
  const payee = getPayee(row.note);
  const isMarked =
    row.isTransfer ||
    otherAccount ||
    hasTransferWord(payee) ||
    (payee !== '' && accountNames.has(payee));
  if (isMarked) return 'marked';
  return row.category === '' ? 'uncategorized' : 'none';
}

/** Returns whether the row is a transfer between the user's accounts even with no opposite row. */
export function isInternalTransfer({ row, account, amount }: ResolvedRow): boolean {
  if (!row.isTransfer) return false;
  if (row.exported) return !row.otherAccount;
  const payee = getPayee(row.note);
  const isCardPayment =
    amount > 0 &&
    isCardPaymentNote(payee) &&
    (account.kind === 'credit' || THANKS_WORD.test(payee));
  const hasTransferCategory =
    isTransferLabel(row.category) && !GENERIC_TRANSFER_LABEL.test(normalizeText(row.category));
  return isCardPayment || hasTransferCategory;
}
