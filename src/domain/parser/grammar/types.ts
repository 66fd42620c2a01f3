import type { Frequency } from '../../records';

/** Words or phrases in natural spelling, separated by commas. */
export type WordList = string;

export type TimeUnit = 'day' | 'week' | 'month' | 'year';
export type AccountHint = 'cash' | 'bank' | 'savings' | 'card' | 'credit' | 'investment' | 'loan';

/** A word can belong to several classes. */
export type WordClass =
  // Function words
  | 'filler' // "um", "I", "please"
  | 'article' // "the", "my"
  | 'preposition' // "at"; the next four classes are prepositions too
  | 'purpose' // "for"
  | 'source' // "from"
  | 'destination' // "into"
  | 'instrument' // "with"
  | 'conjunction' // "and"
  | 'separator' // "then"
  | 'plain' // "second hand": an ordinary expression that contains a grammar word
  // Numbers
  | 'numberJoiner' // "a hundred AND six"
  | 'centsJoiner' // "cuatro CON cincuenta"
  | 'decimalPoint'
  | 'half'
  | 'scaleSuffix' // "k", "grand": a scale that needs a number before it
  | 'ordinalSuffix'
  | 'counter' // "2 NIGHTS": the number before it is no amount
  | 'label' // "SIZE 10": the number after it is no amount when there is another
  | 'routeName' // "BUS 42": a label that can also be the item, as in "bus 3 taxi 20"
  | 'modelName' // "IPHONE 15": a small number after it is no amount
  | 'unitPrice' // "4 EACH"
  | 'currencyPrefix' // a currency that can precede its number
  // Dates
  | 'agoPrefix'
  | 'agoSuffix'
  | 'datePrefix' // "ON Monday"
  | 'dayPrefix' // "DIA 5"
  | 'attributeMarker' // "THE 3rd season": a day prefix that more often starts a noun phrase
  | 'daySuffix' // "5号"
  | 'dateJoiner' // "5th OF May"
  | 'timeOfDay' // "yesterday MORNING"
  | 'since'
  | 'duration' // "a week": a frequency that is a length of time after "for"
  // Direction
  | 'spendVerb'
  | 'payVerb' // a spend verb that can also settle a debt
  | 'incomeVerb'
  | 'wageVerb' // "got paid": an income verb that implies a salary
  | 'receiptVerb' // "received": an income verb, unless what arrived is a charge
  | 'chargeNoun' // "invoice", "fine"
  | 'receiveVerb' // "got": income only with a source or a refund particle
  | 'refundVerb'
  | 'refundParticle' // "got 80 BACK"
  | 'transferVerb'
  | 'investVerb' // a transfer verb that implies the investment account
  | 'saveVerb' // a transfer verb that implies the savings account
  | 'withdrawalVerb'
  | 'depositVerb'
  | 'billNoun' // "Visa BILL"
  | 'accountNoun' // "checking ACCOUNT"
  // Categories
  | 'generic' // "fee", "ticket": decides the category only when nothing else does
  | 'statementNoise' // "POS", "debit": a bank's boilerplate
  // Questions
  | 'questionWord' // "how much"
  | 'questionOpener' // "did", "show": asks only as the first word
  | 'questionFiller'
  | 'categoryName' // "eating out": asks about a whole category
  | 'spendingNoun'
  | 'incomeNoun'
  | 'balanceNoun'
  | 'debtVerb' // "owe": a balance noun that never asks for net worth
  | 'netWorthNoun'
  | 'unsupportedTopic'; // "average", "budget"

export interface Syntax {
  /** Which noun of "car insurance" or "seguro del coche" names the thing. */
  headPosition: 'first' | 'last';
  /** From the locale, since a region can differ from its language: es-MX and de-CH use a point. */
  decimalSeparator: string;
  /** [suffix, replacement] pairs that lead from a typed form to a listed one. */
  inflections: readonly (readonly [string, string])[];
  /** "1 200" is one number. */
  groupsDigitsWithSpace?: true;
  /** Nouns and numbers are written as one word, and units precede tens. */
  hasCompounds?: true;
  /** "两百三" is 230, and "三块五" is 3.50. */
  omitsLastUnit?: true;
  /** Prepositions follow their noun. */
  hasPostpositions?: true;
  /** A date precedes its item, and is written year, month, day. */
  hasLeadingDates?: true;
  /** "January 5" is a date; in "Miete Januar 5", the number is the amount. */
  allowsMonthFirst?: true;
  /** "上周一" is Monday of the previous calendar week, not the latest Monday. */
  countsCalendarWeeks?: true;
}

export interface GrammarWords {
  classes: Partial<Record<WordClass, WordList>>;
  numbers?: Record<number, WordList>;
  /** Multipliers, such as "hundred". */
  scales?: Record<number, WordList>;
  /** Days of the month that are not spelled as cardinals. */
  ordinals?: Record<number, WordList>;
  /**
   * Keyed by the codes that a name can mean, the likeliest first; or by a symbol, for every
   * currency that uses it; or by `local`, for the account's currency.
   */
  currencies?: Record<string, WordList>;
  /** Keyed by how many make one major unit. */
  subunits?: Record<number, WordList>;
  /** Items that cost at least the key, so that "rent fourteen fifty" is 1,450. */
  minAmounts?: Record<number, WordList>;
  /** Keyed by days from today. */
  relativeDays?: Record<number, WordList>;
  /** Keyed by `MM-DD`. Only names of one day: "Christmas" alone is a season. */
  holidays?: Record<string, WordList>;
  /** From Sunday. */
  weekdays?: readonly WordList[];
  months?: readonly WordList[];
  timeUnits?: Record<TimeUnit, WordList>;
  /** "last", "this" and "next", keyed by -1, 0 and 1. A word can also be a time unit, as "先月". */
  periodOffsets?: Record<number, WordList>;
  frequencies?: Record<Frequency, WordList>;
  accountHints?: Partial<Record<AccountHint, WordList>>;
}

export interface Grammar extends GrammarWords {
  syntax: Omit<Syntax, 'decimalSeparator'>;
  /** Each currency's full names, from CLDR. */
  currencyNames: Record<string, WordList>;
}

/** Everything that the grammar says about one word. */
export interface Meaning extends Partial<Record<WordClass, true>> {
  number?: number;
  scale?: number;
  ordinal?: number;
  /** Empty for the account's currency. */
  currencies?: readonly string[];
  subunit?: number;
  minAmount?: number;
  relativeDay?: number;
  holiday?: string;
  weekday?: number;
  month?: number;
  timeUnit?: TimeUnit;
  periodOffset?: number;
  frequency?: Frequency;
  accountHint?: AccountHint;
  /** Set for the classes that carry no content, and so are trimmed from a note. */
  isFunctionWord?: true;
}
