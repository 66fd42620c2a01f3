import type { GrammarWords } from './types';

/** Symbols, units and international words that every language shares. */
export const COMMON_WORDS: GrammarWords = {
  classes: {
    filler: ':, =, ~, ¿, ¡, ?, /, @, x, ×',
    destination: '>, →',
    conjunction: '&, +',
    separator: ';, ., !, 、, 。, |',
    plain: "xbox 360, levi's 501, fiat 500, air max 90, air force 1",
    scaleSuffix: 'k',
    counter: `%, °, x, ×, kg, kgs, g, gr, mg, km, cm, mm, ml, cl, l, oz, lb, lbs, gb, tb, mb, kwh,
      pcs, pc, pk, min, mins, h, hr, hrs, pm, kilo, kilos, pack, packs`,
    label: '#, nr, n°, nº, terminal, gate, level, version, covid, x, ×',
    routeName: 'bus, tram',
    modelName: `iphone, ipad, galaxy, galaxy s, pixel, playstation, ps, xbox, switch, windows,
      fifa, gta, airpods, airpods pro, apple watch, series, redmi, redmi note, xiaomi, oneplus,
      jordan, gopro, quest, omega`,
    statementNoise: `pos, ach, sq, tst, pp, paypal, sumup, zettle, sepa, visa, mastercard, debit,
      checkcard, purchase, card, payment, apple pay, google pay, contactless, www, com, inc, llc,
      ltd, online, recurring, authorized, ppd, ccd, web, ref, pending`,
  },
  scales: { 1000: 'k' },
  currencies: {
    EUR: 'euro, euros',
    JPY: 'yen',
    CNY: 'yuan, renminbi',
    MYR: 'ringgit, ringgits',
    THB: 'baht, bahts',
    KRW: 'won, wons',
    PLN: 'zloty, zlotys, złoty',
    HUF: 'forint, forints',
    ILS: 'shekel, shekels, schekel',
    IDR: 'rupiah, rupiahs',
    VND: 'dong, dongs',
    ZAR: 'rand, rands',
    UAH: 'hryvnia, hryvnias, hryvnas, grivnas',
    NGN: 'naira, nairas',
    BDT: 'taka, takas',
    RON: 'lei',
    BRL: 'reais',
    CZK: 'koruna, korunas',
    'MXN ARS COP CLP UYU DOP PHP CUP': 'peso, pesos',
    'AED MAD': 'dirham, dirhams',
    'SAR QAR OMR IRR YER': 'riyal, riyals, rial, rials, riales',
    'KWD BHD JOD IQD TND DZD RSD LYD': 'dinar, dinars, dinares',
    TRY: 'lira, liras, lire',
  },
  subunits: { 100: '¢' },
  accountHints: {
    cash: 'cash',
    bank: 'checking',
    savings: 'savings',
    credit: 'visa, mastercard, amex',
    investment: 'brokerage',
  },
};

/** Symbols and abbreviations, which can stand on either side of the number. Keys as in currencies. */
export const CURRENCY_SYMBOLS: Record<string, string> = {
  $: '$',
  '£': '£',
  '¥': '¥',
  kr: 'kr',
  'INR PKR LKR NPR MUR': 'rs',
  USD: 'us$, u$s, u$',
  'CAD NIO': 'c$',
  CAD: 'ca$, can$',
  AUD: 'a$, au$',
  NZD: 'nz$',
  HKD: 'hk$',
  SGD: 's$',
  TWD: 'nt$, ntd',
  MXN: 'mx$',
  DOP: 'rd$',
  BRL: 'r$',
  CHF: 'fr',
  CNY: 'rmb, cn¥',
  MYR: 'rm',
  IDR: 'rp',
  PLN: 'zł',
  CZK: 'kč',
  PEN: 's/',
  ILS: 'nis',
  TRY: 'tl',
  AED: 'dhs',
};

/** The currency that a shared symbol means when no account settles it. */
export const PRIMARY_CURRENCIES: Record<string, string> = {
  $: 'USD',
  '£': 'GBP',
  '¥': 'JPY',
  '₩': 'KRW',
  kr: 'SEK',
};

/** ISO codes that are also words, and so name a currency only in capitals. */
export const WORD_LIKE_CODES = new Set(
  'all amd ang bam bob cup dop gel mad mop pen ron rub sos top try ves'.split(' '),
);
