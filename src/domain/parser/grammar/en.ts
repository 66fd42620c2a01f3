import currencyNames from './currencies/en.generated.json';
import { listNames, listSequence } from './spelling';
import type { Grammar } from './types';

export const GRAMMAR: Grammar = {
  syntax: {
    headPosition: 'last',
    decimalSeparator: '.',
    inflections: [
      ['s', ''],
      ['es', ''],
      ['ies', 'y'],
      ['', 's'],
      ['ed', ''],
      ['ing', ''],
    ],
  },
  numbers: {
    ...listSequence(
      0,
      1,
      `zero|oh one|a|an two|couple|couple-of three four five|fiver six seven eight nine ten|tenner
      eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen`,
    ),
    ...listSequence(20, 10, 'twenty thirty forty|fourty fifty sixty seventy eighty ninety'),
  },
  scales: {
    100: 'hundred, hundreds',
    1000: 'thousand, thousands, grand',
    100_000: 'lakh, lakhs, lac, lacs',
    1_000_000: 'million, millions, mil, m',
    10_000_000: 'crore, crores',
    1_000_000_000: 'billion, billions, bn',
  },
  ordinals: {
    ...listSequence(
      1,
      1,
      `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
      thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`,
    ),
    30: 'thirtieth',
  },
  currencyNames,
  currencies: {
    local: 'buck, bucks',
    $: 'dollar, dollars, dolars, dlrs',
    '£': 'pound, pounds, quid',
    kr: 'krona, kronor, krone, kroner, crowns',
    USD: 'us dollars, american dollars, u.s. dollars',
    GBP: 'sterling, pounds sterling',
    'CHF XOF XAF XPF': 'franc, francs',
    'INR PKR LKR NPR MUR': 'rupee, rupees',
    RUB: 'ruble, rubles, rouble, roubles',
    'KES UGX TZS': 'shilling, shillings',
    PEN: 'soles',
    GHS: 'cedi, cedis',
  },
  subunits: { 100: 'cent, cents, c, p, penny, pennies, pence, paise, paisa, sen, centavos' },
  minAmounts: {
    10: 'bill, electric bill, phone bill, water bill, insurance, car insurance, groceries, hotel, flight, dentist, doctor',
    100: 'rent, mortgage, salary, paycheck, got paid, tuition, laptop',
  },
  relativeDays: {
    [-2]: 'day before yesterday, night before last, other day',
    [-1]: 'yesterday, yday, yest, ystd, last night, last nite, last evening, yesterdays',
    0: 'today, todays, tonight, tonite, this morning, this afternoon, this evening, just now',
    1: 'tomorrow, tmrw, tmr',
    2: 'day after tomorrow',
  },
  weekdays: listNames(`sunday|on-sun|sundays monday|mon|mondays tuesday|tue|tues|tuesdays
    wednesday|wed|weds|wednesdays thursday|thu|thur|thurs|thursdays friday|fri|fridays
    saturday|sat|saturdays|weekend`),
  months: listNames(`january|jan february|feb march|mar april|apr may june|jun july|jul august|aug
    september|sep|sept october|oct november|nov december|dec`),
  timeUnits: {
    day: 'day, days',
    week: 'week, weeks, wk, wks',
    month: 'month, months, mo',
    year: 'year, years, yr, yrs',
  },
  periodOffsets: {
    [-1]: 'last, past, previous, this past',
    0: 'this, current',
    1: 'next, this coming',
  },
  frequencies: {
    weekly:
      'weekly, every week, each week, per week, a week, once a week, / week, / wk, every, each',
    monthly:
      'monthly, every month, each month, per month, a month, once a month, / month, / mo, pcm',
    yearly:
      'yearly, annually, every year, each year, per year, a year, once a year, per annum, / year, / yr',
  },
  accountHints: {
    bank: 'bank, account, chequing, current account, debit, debit card',
    savings: 'saving, saver, hysa',
    card: 'card',
    credit: 'credit, credit card, cc',
    investment: 'investment, investments, broker',
    loan: 'loan',
  },
  classes: {
    filler: `um, uh, uhm, hmm, ok, okay, so, well, like, just, please, hey, hi, oh, yeah, i, i've, i'm, i'd, we, we've, it, it's, me, was, were, is, are, be, been, had, have, has, did, that, that's, there, which, only, about, around, roughly, approx, approximately, maybe, total, in total, add, log, record a, record an, enter, note that, put, put down, expense, an expense, entry, transaction, took, went, ate, grabbed, picked up, earlier, again, can you, could you, came to, comes to, came out to, worth, worth of, thanks, earned`,
    article: 'a, an, the, my, our, some, every, each',
    preposition: 'at, of, in, near, after, before, during',
    purpose: 'for, on',
    source: 'from, out of, off of',
    destination: 'to, into, in, onto, toward, towards, in to, over to',
    instrument: 'on, with, using, via, by, in, through, used, charged to',
    conjunction: 'and, plus, n',
    separator: 'then, also, and then, and also, after that, but',
    plain: `second hand,  sat nav, black friday, cyber monday, sunday roast, 24/7, last minute,
      pound cake, quarter pounder, day pass, day trip, new year, new years, paid parking, each way, 401k, 403b`,
    numberJoiner: 'and',
    decimalPoint: 'point, dot',
    half: 'half, a half, half a',
    scaleSuffix: 'grand, mil, m, bn, lac, lacs',
    ordinalSuffix: 'st, nd, rd, th',
    counter: `am, a.m., p.m., o'clock, night, nights, hour, hours, minute, minutes, people, persons, person, ppl, guests,
      adults, of us, times, percent, gallon, gallons, gal, liter, liters, litre, litres, miles, mile, inch, inches,
      ft, feet, ounce, ounces, grams, dozen, piece, pieces, pair, pairs, bottles, cans, boxes, cups, slices, items,
      shares, sessions, star, bedroom, pounds of, pound of`,
    label:
      'at, no, number, route, line, size, pump, pier, studio, apt, unit, highway, platform, season, chapter, grade, model',
    unitPrice: 'each, apiece, a piece, ea, per person',
    agoSuffix: 'ago, back',
    datePrefix: 'on, from, for, earlier',
    dayPrefix: 'the, on the',
    dateJoiner: 'of',
    timeOfDay: 'morning, afternoon, evening, night',
    since: 'since',
    spendVerb:
      'spent, spend, bought, buy, purchased, cost, costs, cost me, ordered, dropped, blew, charged, gave, sent, lent, got charged',
    payVerb:
      'paid, pay, payed, paying, paid off, pay off, payoff, paid down, pay down, payment, repaid, paid back, settled',
    incomeVerb: `paid me, pays me, gave me, sent me, venmoed me, zelled me, earned, earn, sold, won, found, collected, inherited, income, got given, was given, transferred me`,
    receiveVerb: 'got, made, make, get',
    refundVerb:
      'refund, refunded, reimbursed, returned, paid me back, got paid back, got back, money back',
    refundParticle: 'back',
    transferVerb: `transfer, transferred, transfered, xfer, move, moved, sent, send, wired, saved, invested, contributed, topped up, top up, set aside, put aside, shifted`,
    withdrawalVerb:
      'withdrew, withdraw, withdrawal, withdrawn, atm, took out, take out cash, cash out, cashed out, cashpoint, cash machine, pulled out',
    depositVerb: 'deposit, deposited, paid in',
    accountNoun: 'account, acct, card',
    generic: `fee, fees, bill, bills, ticket, tickets, fare, pass, store, shop, service, charge, payment, supplies, stuff, membership, plan, app,
      order, delivery, tip, repair, rental, trip, kids, kid, visit, card, deposit, atm, class, work, online, family, business, new, subscription, balance`,
    questionWord:
      'how much, how many, what did, what have, what do, what is, what was, what are, what were, whats, how did, how am, how is, hows',
    questionOpener:
      'what, how, where, when, why, which, who, did i, did we, do i, have i, am i, can i, should i, is my, show my, show me, tell me',
    questionFiller:
      'do, does, am, money, so far, far, all, altogether, left, currently, now, right now, much, up, go, going, over, overall, you, to date, amount',
    categoryName: `food, eating out, dining, dining out, restaurants, groceries, grocery, transport, transportation, housing, utilities, bills, health,
      healthcare, medical, shopping, entertainment, fun, travel, education, subscriptions, insurance, personal care, family, gifts, taxes, fees, salary, wages, refunds, investments, dividends, interest`,
    spendingNoun: 'spending, spendings, expenses, expenditure, outgoings, total spent',
    incomeNoun: `earnings, total income, my income, income`,
    balanceNoun: 'balance, do i have, have i got, do we have',
    netWorthNoun: 'net worth, networth, am i worth, wealth, total assets',
    unsupportedTopic:
      'how many, average, budget, afford, retire, most, biggest, largest, when, why, where, save, savings rate, compare',
    wageVerb: `got paid, get paid, was paid, been paid, direct deposit`,
    routeName: `flight, train, room, table, order, invoice`,
    debtVerb: `owe`,
    billNoun: `bill, statement`,
    receiptVerb: `received, recieved, receive, came in`,
    chargeNoun: `bill, fine, ticket, parking ticket, speeding ticket`,
  },
};
