export type RefusalCode = 'fileTooLarge' | 'tooManyRows' | 'tooManyAccounts' | 'noRows' | 'notText';

/** The whole file is unusable. The interface translates code. */
export class FileRefusedError extends Error {
  override name = 'FileRefusedError';

  constructor(readonly code: RefusalCode) {
    super(`The file was refused: ${code}.`);
  }
}

export type RowErrorCode =
  | 'missingDate'
  | 'invalidDate'
  | 'missingAmount'
  | 'invalidAmount'
  | 'zeroAmount'
  | 'amountTooLarge'
  | 'unknownDirection'
  | 'unknownCurrency'
  | 'notCompleted'
  | 'extraCells'
  | 'unclosedQuote';

/** A row that is left out of the import. The interface translates code. */
export interface RowError {
  /** The 1-based line of the file on which the row starts. */
  line: number;
  code: RowErrorCode;
  /** The cell that caused the error, or the row's text when that cell is empty. */
  value: string;
}
