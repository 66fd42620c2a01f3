import type { Language } from '../languages';
import type { ColumnRole } from './types';

/**
 * Column names by language and role, separated by commas. When a file has several columns of one
 * role, the earliest name wins: the day of the purchase beats the day of its booking.
 */
export const HEADER_NAMES: Record<Language, Partial<Record<ColumnRole, string>>> = {
  en: {
    date: `transaction date, trans date, txn date, purchase date, date, date time, started date,
      created on, activity date, run date, booking date, posted date, post date, posting date,
      completed date, effective date, timestamp, created, time, value date, day, month, period,
      as of`,
    amount: `net, net amount, amount, transaction amount, billing amount, amt, gross, value, sum,
      total amount, total, price`,
    debit: `debit, debits, debit amount, amount debit, withdrawal, withdrawals, withdrawal amount,
      money out, paid out, outflow, out, dr, expense, expenses, spent, cost, charge, charges,
      payments`,
    credit: `credit, credits, credit amount, amount credit, deposit, deposits, deposit amount,
      lodgements, money in, paid in, inflow, in, cr, income, received, receipts`,
    direction: `debit credit, credit debit, dr cr, cr dr, credit debit indicator, direction,
      income expense, transaction type, type`,
    fee: 'fee, fees, fee amount',
    balance: `balance, running balance, running bal, account balance, closing balance,
      ending balance, market value`,
    currency: 'currency, currency code, transaction currency, ccy',
    status: 'status, state, transaction status',
    payee: `payee, payee name, merchant name, merchant, name, counter party, counterparty name,
      partner name, beneficiary, recipient, vendor, store`,
    payer: 'payer, sender',
    description: `description, transaction description, title, narrative, narration, particulars,
      transaction details, details, label, item, item title, payment reference, transaction,
      transactions, text, original description`,
    memo: 'memo, note, notes, notes and tags, comment, comments, remarks, description 2',
    category: 'category, category name, spending category, subcategory',
    account: 'account name, account label, account, wallet',
    toAccount: 'to account, destination account',
  },
  es: {
    date: `fecha operación, fecha de operación, f operación, fecha de la operación, fecha,
      fecha de transacción, fecha de inicio, fecha contable, fecha valor, f valor, día, mes`,
    amount: 'neto, importe, monto, cantidad, valor, bruto',
    debit: 'cargo, cargos, débito, débitos, debe, retiro, retiros, gasto, gastos, egreso, egresos',
    credit: 'abono, abonos, crédito, créditos, haber, depósito, depósitos, ingreso, ingresos',
    direction: 'tipo, tipo de movimiento, cargo abono, debe haber, naturaleza',
    fee: 'comisión, comisiones',
    balance: 'saldo, disponible, saldo disponible',
    currency: 'divisa, moneda',
    status: 'estado',
    payee: 'beneficiario, comercio, establecimiento, nombre',
    description: 'concepto, descripción, detalle, movimiento, glosa',
    memo: 'nota, notas, observaciones, comentario, más datos',
    category: 'categoría, subcategoría',
    account: 'cuenta, nombre de la cuenta',
  },
  de: {
    date: `belegdatum, transaktionsdatum, kaufdatum, buchungstag, buchungsdatum, datum, buchung,
      datum des beginns, umsatztag, wertstellung, valutadatum, valuta, wert, tag, monat, stichtag`,
    amount: 'netto, betrag, umsatz, buchungsbetrag, brutto, summe',
    debit: 'soll, belastung, lastschrift, ausgang, ausgabe, ausgaben, auszahlung, abgang',
    credit: 'haben, gutschrift, eingang, einnahme, einnahmen, einzahlung, zugang',
    direction: 'soll haben, s h, soll haben kennzeichen, umsatztyp, typ, art',
    fee: 'gebühr, gebühren',
    balance: 'saldo, kontostand, saldo nach buchung, guthaben',
    currency: 'währung, whg',
    status: 'status, info',
    payee: `zahlungsempfänger in, zahlungsempfänger, empfänger, auftraggeber empfänger,
      begünstigter zahlungspflichtiger, begünstigter auftraggeber, auftraggeber begünstigter,
      empfänger zahlungspflichtiger, name zahlungsbeteiligter, begünstigter, partnername, händler`,
    payer: 'zahlungspflichtige r, zahlungspflichtiger, auftraggeber',
    description: `verwendungszweck, vorgang verwendungszweck, beschreibung, buchungstext,
      buchungsdetails, bezeichnung, umsatztext, betreff, vorgang`,
    memo: 'notiz, notizen, bemerkung, kommentar',
    category: 'kategorie, unterkategorie',
    account: 'kontoname, konto',
  },
  fr: {
    date: `date opération, date d'opération, date de l'opération, date op, date,
      date de transaction, date de début, date de comptabilisation, date comptable, date de valeur,
      jour, mois`,
    amount: "net, montant, montant de l'opération, somme, brut",
    debit: 'débit, débits, retrait, retraits, dépense, dépenses, sortie, sorties',
    credit: 'crédit, crédits, dépôt, dépôts, recette, recettes, revenu, revenus, entrée, entrées',
    direction: 'sens, débit crédit, type',
    fee: 'frais',
    balance: 'solde',
    currency: 'devise, monnaie',
    status: 'état, statut',
    payee: 'bénéficiaire, tiers, commerçant, nom',
    description: `libellé, libellé opération, libellé simplifié, détail de l'écriture, intitulé,
      description, nature de l'opération, opération, détail, motif`,
    memo: 'commentaire, remarque, note',
    category: 'catégorie, sous-catégorie',
    account: 'compte, nom du compte',
  },
  pt: {
    date: `data da compra, data de compra, data da transação, data, data mov, data movimento,
      data operação, data lançamento, data de lançamento, data de início, data valor, dia, mês`,
    amount: 'líquido, valor, montante, quantia, importância, bruto',
    debit: 'débito, débitos, saída, saídas, despesa, despesas',
    credit: 'crédito, créditos, entrada, entradas, receita, receitas',
    direction: 'deb cred, d c, tipo, tipo lançamento, natureza',
    fee: 'comissão, tarifa',
    balance: 'saldo, saldos, saldo contabilístico',
    currency: 'moeda',
    status: 'situação, estado',
    payee: 'estabelecimento, favorecido, beneficiário, nome',
    description: 'descrição, histórico, lançamento, lançamentos, descritivo, título, detalhes',
    memo: 'observação, observações, nota',
    category: 'categoria, subcategoria',
    account: 'conta, nome da conta',
  },
  zh: {
    date: '交易时间, 交易日期, 交易创建时间, 交易日, 日期, 时间, 记账日期, 记账日, 入账日期, 月份',
    amount: '金额, 交易金额, 发生额, 人民币金额, 入账金额, 收支金额',
    debit: '支出, 支出金额, 借方, 借方金额, 借方发生额, 转出金额, 取出, 消费金额',
    credit: '收入, 收入金额, 贷方, 贷方金额, 贷方发生额, 转入金额, 存入, 存入金额',
    direction: '收支, 收支类型, 借贷, 借贷标志, 类型, 交易类型',
    fee: '手续费',
    balance: '余额, 账户余额, 联机余额',
    currency: '币种, 货币, 币别, 交易币种',
    status: '交易状态, 当前状态, 状态',
    payee: '交易对方, 对方户名, 商户名称, 商户, 商家, 对手信息, 交易场所',
    description: '商品说明, 商品名称, 商品, 交易摘要, 摘要, 交易描述, 描述, 说明, 用途, 项目',
    memo: '备注, 交易备注, 附言',
    category: '交易分类, 分类, 类别, 一级分类',
    account: '账户, 账户名称',
  },
  ja: {
    date: `利用日, ご利用日, ご利用年月日, 取引日, お取引日, 日付, 年月日, 取引日時, 日時, 取扱日,
      年月`,
    amount: '金額, 入出金, 入出金額, 取引金額, お取引金額',
    debit: `利用金額, ご利用金額, 出金, 出金額, 出金金額, お引出し, お引出金額, お引き出し額, 引出額,
      支払い金額, お支払金額, お支払い金額, 支払金額, 払出金額, 支出`,
    credit: `入金, 入金額, 入金金額, お預入れ, お預入金額, お預け入れ額, 預入額, 預かり金額,
      お預り金額, お預かり金額, 受入金額, 収入`,
    direction: '入払区分, 入出金区分, 収支, 収入 支出, 区分',
    fee: '手数料',
    balance: '残高, 差引残高, 取引後残高, 現在高, 評価額',
    currency: '通貨',
    payee: '利用店名・商品名, ご利用店名, 利用店名, ご利用先, 利用先, 取引先, 店名, お店, 摘要内容',
    description:
      '内容, 取引内容, お取引内容, お取り扱い内容, 入出金内容, ご利用内容, 摘要, 品目, 詳細1',
    memo: 'メモ, 備考, 詳細2',
    category: '大項目, カテゴリ, カテゴリー, 費目, 中項目',
    account: '保有金融機関, 口座, 口座名',
    transferFlag: '振替',
  },
};

/** Parts of column names that HEADER_NAMES lacks, in normalized text. The first match wins. */
export const HEADER_STEMS: [ColumnRole, RegExp][] = [
  ['date', /date\b|datum|fecha|\bdata\b|日期|时间|時間|日付|日時|日$|\(日\)$/],
  ['balance', /balance|saldo|solde|kontostand|余额|餘額|残高/],
  [
    'debit',
    /debit|withdraw|\bout\b|\bsoll\b|belastung|cargo|retiro|saida|支出|借方|出金|引出|支払/,
  ],
  ['credit', /credit|deposit|\bin$|\bhaben\b|gutschrift|abono|entrada|收入|存入|贷方|入金|預/],
  ['amount', /amount|betrag|umsatz|importe|monto|montant|valor|金额|金額|发生额/],
  ['payee', /payee|merchant|empfanger|beneficiar|店名|商户|户名/],
  ['description', /descri|detail|narrat|libelle|concepto|zweck|historico|摘要|内容|说明/],
  ['category', /[ck]ategor|分类/],
];

/** Marks an amount that is not what the account was charged. */
export const SECONDARY_AMOUNT_PATTERN =
  /foreign|original|origine|local|fremd|ursprung|extranjer|\b(fees?|tax|rate|limit)\b|外币|外貨|現地|海外|手数料/;

/** Marks the amount that the account was charged, or its currency. */
export const BILLING_PATTERN = /\bbill(ing|ed)|abrechnung|factur|fatura|入账|清算/;

export const NET_WORTH_PATTERN = /net ?worth|vermogen|patrimoi?n|净资产|純資産/;

/** Marks a column of a net worth spreadsheet that is calculated from its other columns. */
export const DERIVED_COLUMN_PATTERN =
  /total|^(sum|assets|liabilities|debts)$|change|growth|delta|%|summe|gesamt|veranderung|varia[ct]|合计|总|合計|増減/;
