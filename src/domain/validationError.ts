export type ValidationCode =
  | 'required'
  | 'invalid'
  | 'tooLong'
  | 'tooSmall'
  | 'tooLarge'
  /** A transfer names one account as both source and destination. */
  | 'sameAccount'
  /** The record that the field names is absent or deleted. */
  | 'notFound'
  /** The account or category that the field names is archived. */
  | 'archived'
  /** The field can no longer change, or the record can never be archived or deleted. */
  | 'immutable'
  /** The category has transactions or recurring rules. */
  | 'inUse';

/** A refused write. The message never holds the refused value, which may be financial data. */
export class ValidationError extends Error {
  override readonly name = 'ValidationError';
  readonly code: ValidationCode;
  readonly field: string;

  constructor(code: ValidationCode, field: string) {
    super(`Field "${field}" failed validation with code "${code}"`);
    this.code = code;
    this.field = field;
  }
}
