import { getMinorUnitDigits } from '../currencies';
import type { Language } from '../languages';
import { normalizeText } from '../text';
import { type AmountCell, findCurrency, parseAmountCell } from './amountCells';
import { getCell, sampleColumn } from './cells';
import {
  findCardDirection,
  findDirection,
  isBillPaymentNote,
  isCardPaymentNote,
  isPurchaseLabel,
  isRefundNote,
  isSalaryNote,
} from './cellVocabulary';
import { forEachInTimeSlices, type TaskControl } from '../chunks';
import type { Detection } from './detectDateOrder';
import { findHeaderCurrency } from './headers';
import type { CellFormat, ColumnMapping, DecimalMark, Table, TableRow } from './types';

type SignGroup =
  | 'all'
  | 'outflow'
  | 'notOutflow'
  | 'inflow'
  | 'cardPayment'
  | 'cardCredit'
  | 'salary'
  | 'debit'
  | 'credit'
  | 'fee';

interface AmountEvidence {
  markCounts: Record<DecimalMark, number>;
  /** The first cell such as `1.234`, and the decimals of its currency. */
  ambiguous?: { line: number; value: string; minorUnitDigits: number };
  signCounts: Record<SignGroup, { positive: number; negative: number }>;
  /** The directions that cells show by marks such as `CR`. */
  markedSigns: Set<'negative' | 'positive'>;
  hasCardDirections: boolean;
  firstAmount?: { line: number; value: string };
}

export type AmountFormat = Pick<
  CellFormat,
  | 'isSignFromDirection'
  | 'isUnmarkedDebit'
  | 'isDebitNegative'
  | 'isCreditNegative'
  | 'isFeeNegative'
  | 'hasCardDirections'
> & {
  decimalMark: Detection<DecimalMark>;
  isSignFlipped: Detection<boolean>;
};

const CARD_HEADER = /card|merchant|karte|tarjeta|carte|cartao|卡|カード/;
const COMMA_DECIMAL_LANGUAGES: Language[] = ['es', 'de', 'fr', 'pt'];

async function collectEvidence(
  table: Table,
  { columns, valueColumns }: ColumnMapping,
  control: TaskControl,
): Promise<AmountEvidence> {
  const createCounts = (): { positive: number; negative: number } => ({ positive: 0, negative: 0 });
  const evidence: AmountEvidence = {
    markCounts: { '.': 0, ',': 0 },
    markedSigns: new Set(),
    hasCardDirections:
      columns.direction !== undefined &&
      sampleColumn(table, columns.direction).some(isPurchaseLabel),
    signCounts: {
      all: createCounts(),
      outflow: createCounts(),
      notOutflow: createCounts(),
      inflow: createCounts(),
      cardPayment: createCounts(),
      cardCredit: createCounts(),
      salary: createCounts(),
      debit: createCounts(),
      credit: createCounts(),
      fee: createCounts(),
    },
  };

  function recordMark(row: TableRow, columnIndex: number | undefined): AmountCell | null {
    const value = getCell(row, columnIndex);
    const cell = value === '' ? null : parseAmountCell(value);
    if (cell?.decimalMark === '.' || cell?.decimalMark === ',')
      evidence.markCounts[cell.decimalMark] += 1;
    if (cell?.decimalMark === 'unknown' && !evidence.ambiguous) {
      const currency =
        cell.currency ??
        findCurrency(getCell(row, columns.currency)) ??
        findHeaderCurrency(table.header[columnIndex ?? 0] ?? '');
      evidence.ambiguous = {
        line: row.line,
        value,
        minorUnitDigits: getMinorUnitDigits(currency ?? ''),
      };
    }
    return cell;
  }

  function recordSign(group: SignGroup, cell: AmountCell | null): void {
    if (!cell || !/[1-9]/.test(cell.digits)) return;
    evidence.signCounts[group][cell.isNegative ? 'negative' : 'positive'] += 1;
  }

  const findRowDirection = evidence.hasCardDirections ? findCardDirection : findDirection;
  await forEachInTimeSlices(table.rows, control, (row) => {
    for (const index of [columns.balance, ...valueColumns]) recordMark(row, index);
    recordSign('debit', recordMark(row, columns.debit));
    recordSign('credit', recordMark(row, columns.credit));
    if (columns.fee !== undefined) recordSign('fee', parseAmountCell(getCell(row, columns.fee)));
    const cell = recordMark(row, columns.amount);
    if (!cell || !/\d/.test(getCell(row, columns.date))) return;
    evidence.firstAmount ??= { line: row.line, value: getCell(row, columns.amount) };
    if (cell.hasDirectionMark) evidence.markedSigns.add(cell.isNegative ? 'negative' : 'positive');
    recordSign('all', cell);
    const direction = findRowDirection(getCell(row, columns.direction));
    recordSign(direction === 'outflow' ? 'outflow' : 'notOutflow', cell);
    if (direction === 'inflow') recordSign('inflow', cell);
    const note = getCell(row, columns.description ?? columns.payee);
    if (isCardPaymentNote(note)) recordSign('cardPayment', cell);
    if (isBillPaymentNote(note) || isRefundNote(note)) recordSign('cardCredit', cell);
    if (isSalaryNote(note)) recordSign('salary', cell);
  });
  return evidence;
}

function decideDecimalMark(
  { markCounts, ambiguous }: AmountEvidence,
  language: Language,
  layoutMark: DecimalMark | undefined,
): Detection<DecimalMark> {
  const usualMark = COMMA_DECIMAL_LANGUAGES.includes(language) ? ',' : '.';
  if (markCounts['.'] + markCounts[','] > 0) {
    const isMixed = markCounts['.'] > 0 && markCounts[','] > 0;
    const value = markCounts['.'] >= markCounts[','] ? '.' : ',';
    return { value, ambiguousCell: isMixed ? ambiguous : undefined };
  }
  if (!ambiguous || layoutMark) return { value: layoutMark ?? usualMark };

  const writtenMark = ambiguous.value.includes('.') ? '.' : ',';
  if (ambiguous.minorUnitDigits === 3) return { value: writtenMark, ambiguousCell: ambiguous };
  // Three digits follow the mark, which is one more than the currency has: it groups thousands.
  const value = writtenMark === '.' ? ',' : '.';
  const isSettled = value === usualMark || ambiguous.minorUnitDigits === 0;
  return { value, ambiguousCell: isSettled ? undefined : ambiguous };
}

/** Decides the decimal mark and the meaning of signs from every amount of the table. */
export async function detectAmountFormat(
  table: Table,
  columnMapping: ColumnMapping,
  hints: { layoutFormat?: Partial<CellFormat>; language: Language },
  control: TaskControl,
): Promise<AmountFormat> {
  const evidence = await collectEvidence(table, columnMapping, control);
  const { all, outflow, salary, cardPayment } = evidence.signCounts;
  const isMostlyNegative = (group: SignGroup): boolean =>
    evidence.signCounts[group].negative > evidence.signCounts[group].positive;

  const hasPositiveOutflows = outflow.positive > outflow.negative;
  const isSignFromDirection =
    columnMapping.columns.direction !== undefined &&
    (all.negative === 0 ||
      (hasPositiveOutflows && !isMostlyNegative('notOutflow') && !isMostlyNegative('inflow')));

  function decideSignFlip(): Detection<boolean> {
    if (isSignFromDirection || evidence.markedSigns.size > 0) return { value: false };
    if (hints.layoutFormat?.isSignFlipped !== undefined)
      return { value: hints.layoutFormat.isSignFlipped };
    if (hasPositiveOutflows) return { value: true };
    if (isMostlyNegative('cardPayment') && all.positive >= all.negative) return { value: true };
    if (all.positive <= all.negative || isMostlyNegative('outflow')) return { value: false };

    const hasCardHeader = table.header.some((name) => CARD_HEADER.test(normalizeText(name)));
    const hasPositiveInflows = salary.positive + cardPayment.positive > 0;
    return {
      value: (hasCardHeader || isMostlyNegative('cardCredit')) && !hasPositiveInflows,
      ambiguousCell: evidence.firstAmount,
    };
  }

  return {
    decimalMark: decideDecimalMark(evidence, hints.language, hints.layoutFormat?.decimalMark),
    isSignFlipped: decideSignFlip(),
    isSignFromDirection,
    hasCardDirections: evidence.hasCardDirections,
    // A statement that marks only its credits with `CR` leaves its debits bare.
    isUnmarkedDebit:
      evidence.markedSigns.size === 1 && evidence.markedSigns.has('positive') && all.negative === 0,
    isDebitNegative: isMostlyNegative('debit'),
    isCreditNegative: isMostlyNegative('credit'),
    isFeeNegative: isMostlyNegative('fee'),
  };
}
