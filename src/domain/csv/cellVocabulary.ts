import { MAX_NOTE_LENGTH } from '../../constants/limits';
import type { AccountKind } from '../records';
import { normalizeText } from '../text';

export type Direction = 'outflow' | 'inflow' | 'transfer';

/** Joins comma-separated alternatives into a pattern that matches a whole normalized cell. */
function createCellPattern(alternatives: string): RegExp {
  return new RegExp(`^(?:${alternatives.split(/\s*,\s*/).join('|')})[.:]?$`);
}

const OUTFLOW = createCellPattern(`-, d, db, dr, dbit, debit, out, outflow, outgoing, expenses?,
  exp, withdrawal, purchase, sale, charge, spend, money out, paid out, s, soll, ausgang, ausgaben?,
  belastung, lastschrift, af, cargo, debe, debito, gastos?, egreso, retiro, depenses?, sortie,
  saida, despesas?, 支出, 支, 借, 借方, 出金, 支払い?, 振替支払い`);
const INFLOW = createCellPattern(`\\+, c, cr, crdt, credit, in, inflow, incoming, income, deposit,
  refund, return, money in, paid in, h, haben, eingang, einnahmen?, gutschrift, bij, abono, haber,
  credito, ingresos?, deposito, revenus?, recettes?, entree, entrada, receitas?, 收入, 收, 贷, 贷方,
  収入, 入金, 振替入金`);
const TRANSFER = createCellPattern(`transfers?, neutral, (internal|account) transfers?,
  credit card payments?, payment/credit, balance correction, umbuchung, traspaso, transferencias?,
  virements? internes?, transfert, 转账, 振替`);
const FEE = createCellPattern('fees?, gebuhr(en)?, comision, frais, tarifa, 手续费, 手数料');
const PURCHASE = createCellPattern('purchase, sale');
const PAYMENT = createCellPattern('payment');
const INTEREST = createCellPattern('interest( charged?)?');
const NOT_COMPLETED = createCellPattern(`cancell?ed, declined, denied, failed, rejected, reverted,
  void(ed)?, pending, storniert, abgelehnt, fehlgeschlagen, ruckgangig gemacht, ausstehend,
  (umsatz )?vorgemerkt, (cancel|rechaz|rejeit|recus|anul)ad[oa], revertid[oa], pendi?ente, annulee?,
  refusee?, renvoyee?, en attente, 交易关闭, 已关闭, .*失败, 已撤销, 等待付款, 取消, キャンセル`);
const OPENING_BALANCE = createCellPattern(`(starting|initial|opening) balances?( '.*')?,
  startsaldo, anfangsbestand, saldo inicial, solde initial, 初始余额, 初期残高`);
const STATEMENT_BALANCE =
  createCellPattern(`(beginning|ending|closing|previous) balance( as of .*)?,
  balance( (brought|carried))? forward, (anfangs|end)saldo, (alter |neuer )?kontostand,
  s ?a ?l ?d ?o( (anterior|final|atual|do dia|total disponivel dia))?, (ancien|nouveau) solde,
  solde au .*, 期[初末]余额, (前月)?繰越`);
const SUMMARY_LABEL =
  /^(sub|grand )?tota(l|is|ux)|^sum(me|a)?\b|^gesamt|balance|saldo|solde|kontostand|[合总小][计計]|残高/;
const CARD_PAYMENT =
  /payment\W+thank ?you|payment received|pagamento recebido|inclus[aã]o de pagamento|pago recibido|gracias por su pago|paiement.*merci|zahlung.*erhalten/i;
const BILL_PAYMENT = /auto-?pay|(automatic|online) payment/i;
const REFUND = /refund|erstattung|reembolso|remboursement|estorno|退款|返金/i;
const SALARY =
  /sal[aá]r[iy]|salaire|payroll|paycheck|wages|gehalt|\blohn|n[oó]mina\b|sueldo|工资|給[与料]/i;
const TRANSFER_WORD = /transfer|umbuchung|übertrag|traspaso|virement|转账|振替/i;

/** The first match wins, so that a car loan is a loan. */
const ACCOUNT_KIND_PATTERNS: [AccountKind, RegExp][] = [
  [
    'loan',
    /loan|mortgage|heloc|darlehen|kredit\b|hypothe|hipoteca|prestamo|\bpret\b|financiamento|贷款|房贷|ローン/,
  ],
  ['bank', /checking|savings|current|debit|giro|credit (union|agricole|mutuel)/],
  ['credit', /credit|kreditkarte|visa|master ?card|amex|信用卡|花呗|クレジット|カード/],
  ['otherLiability', /debt|liabilit|schulden|deuda|dette|divida|负债|負債/],
  [
    'investment',
    /broker|invest|inversi|401|403b|\b(ira|roth|isa|hsa|etfs?|pea|nisa|ideco)\b|pension|retirement|stocks|crypto|depot|aktien|bourse|股票|基金|证券|証券|投資/,
  ],
  ['otherAsset', /\b(house|home|car|haus|casa|maison)\b|property|real estate|immobili|房产|不動産/],
  ['cash', /\bcash\b|wallet|bargeld|efectivo|especes|dinheiro|现金|現金|財布/],
];

const MAX_LABEL_LENGTH = 60;

function matchesCell(pattern: RegExp, text: string): boolean {
  return text !== '' && text.length <= MAX_LABEL_LENGTH && pattern.test(normalizeText(text));
}

export function findDirection(text: string): Direction | null {
  if (matchesCell(OUTFLOW, text)) return 'outflow';
  if (matchesCell(INFLOW, text)) return 'inflow';
  return isTransferLabel(text) ? 'transfer' : null;
}

/** Also reads a card's types. On a bank account, a payment or interest can have either sign. */
export function findCardDirection(text: string): Direction | null {
  if (matchesCell(PAYMENT, text)) return 'inflow';
  return isFeeLabel(text) || matchesCell(INTEREST, text) ? 'outflow' : findDirection(text);
}

export function isFeeLabel(text: string): boolean {
  return matchesCell(FEE, text);
}

export function isPurchaseLabel(text: string): boolean {
  return matchesCell(PURCHASE, text);
}

export function isTransferLabel(text: string): boolean {
  return matchesCell(TRANSFER, text);
}

/** Returns whether a status says that no money has moved. */
export function isNotCompletedStatus(text: string): boolean {
  return matchesCell(NOT_COMPLETED, text);
}

export function isOpeningBalanceLabel(text: string): boolean {
  return matchesCell(OPENING_BALANCE, text);
}

/** Returns whether text labels a dated line that states a balance and moves no money. */
export function isStatementBalanceLabel(text: string): boolean {
  return matchesCell(STATEMENT_BALANCE, text);
}

/** Returns whether text labels a total. Only for undated rows: Total is also a fuel brand. */
export function isSummaryLabel(text: string): boolean {
  return matchesCell(SUMMARY_LABEL, text);
}

/** Returns whether text is how a card statement describes the payment of its bill. */
export function isCardPaymentNote(text: string): boolean {
  return CARD_PAYMENT.test(text.slice(0, MAX_NOTE_LENGTH));
}

/** Returns whether text describes a card payment if it is an inflow, and any bill otherwise. */
export function isBillPaymentNote(text: string): boolean {
  return BILL_PAYMENT.test(text);
}

export function isRefundNote(text: string): boolean {
  return REFUND.test(text);
}

export function isSalaryNote(text: string): boolean {
  return SALARY.test(text);
}

export function hasTransferWord(note: string): boolean {
  return TRANSFER_WORD.test(note);
}

/** Returns the account that YNAB's `Transfer : Savings` or Monefy's `To 'Cash'` names. */
export function findTransferAccountName(text: string): string | undefined {
  const match = /^(?:Transfer : (.+)|(?:To|From) '(.+)')$/.exec(text);
  return match?.[1] ?? match?.[2];
}

export function guessAccountKind(accountName: string): AccountKind | undefined {
  const text = normalizeText(accountName);
  return ACCOUNT_KIND_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}
