import currencyNames from './currencies/de.generated.json';
import { listNames, listSequence } from './spelling';
import type { Grammar } from './types';

const ORDINAL_STEMS = `ers zwei drit vier fünf sechs sieb ach neun zehn elf zwölf dreizehn vierzehn fünfzehn
  sechzehn siebzehn achtzehn neunzehn zwanzigs`;

export const GRAMMAR: Grammar = {
  syntax: {
    headPosition: 'last',
    decimalSeparator: ',',
    groupsDigitsWithSpace: true,
    hasCompounds: true,
    inflections: [
      ['n', ''],
      ['en', ''],
      ['e', ''],
      ['s', ''],
      ['er', ''],
      ['es', ''],
      ['in', ''],
      ['', 'n'],
      ['', 'e'],
      ['', 'en'],
      ['', 's'],
    ],
  },
  numbers: {
    ...listSequence(
      0,
      1,
      `null eins|ein|eine|einen|einem|einer zwei|zwo drei vier fünf|fuenf sechs sieben acht neun zehn
      elf zwölf|zwoelf dreizehn vierzehn fünfzehn|fuenfzehn sechzehn siebzehn achtzehn neunzehn`,
    ),
    ...listSequence(
      20,
      10,
      'zwanzig dreißig vierzig fünfzig|fuenfzig sechzig siebzig achtzig neunzig',
    ),
    1.5: 'anderthalb, eineinhalb',
    2.5: 'zweieinhalb',
    3.5: 'dreieinhalb',
  },
  scales: {
    100: 'hundert',
    1000: 'tausend, tsd',
    1_000_000: 'million, millionen, mio',
    1_000_000_000: 'milliarde, milliarden, mrd',
  },
  ordinals: listSequence(1, 1, ORDINAL_STEMS.replace(/\S+/g, '$&ten|$&ter')),
  currencyNames,
  currencies: {
    local: 'tacken, öcken, mäuse',
    $: 'dollar, dollars',
    '£': 'pfund',
    kr: 'krone, kronen',
    EUR: 'e, euronen',
    CHF: 'franken, stutz, fränkli',
    'INR PKR LKR NPR': 'rupie, rupien',
    RUB: 'rubel',
    BRL: 'real',
  },
  subunits: { 100: 'cent, cents, ct, rappen, pence' },
  relativeDays: {
    [-3]: 'vorvorgestern',
    [-2]: 'vorgestern',
    [-1]: 'gestern, letzte nacht',
    0: 'heute, heut, vorhin',
    1: 'morgen',
    2: 'übermorgen',
  },
  weekdays: listNames(
    'sonntag montag dienstag mittwoch donnerstag freitag samstag|sonnabend|wochenende',
  ).map((names) => `${names}, ${names.split(',')[0]}abend, ${names.split(',')[0]}s`),
  months:
    listNames(`januar|jänner|jan februar|feb märz|maerz|mrz april|apr mai juni|jun juli|jul august|aug
    september|sep|sept oktober|okt november|nov dezember|dez`),
  timeUnits: {
    day: 'tag, tage, tagen',
    week: 'woche, wochen',
    month: 'monat, monate, monaten, monats',
    year: 'jahr, jahre, jahren, jahres',
  },
  periodOffsets: {
    [-1]: 'letzte, letzten, letzter, letztes, letztem, vergangene, vergangenen, vergangenes, vorige, vorigen, voriges',
    0: 'diese, diesen, dieser, dieses, diesem',
    1: 'nächste, nächsten, nächster, nächstes, kommenden, kommende',
  },
  frequencies: {
    weekly: 'wöchentlich, jede woche, pro woche, die woche, / woche, jeden',
    monthly: 'monatlich, monatliche, monatlicher, mtl, jeden monat, pro monat, im monat, / monat',
    yearly: 'jährlich, jährliche, jährlicher, jedes jahr, pro jahr, im jahr, / jahr',
  },
  accountHints: {
    cash: 'bar, bargeld, barzahlung',
    bank: 'bank, konto, giro, girokonto, ec, ec-karte, girocard, debitkarte, bankkonto',
    savings: 'sparkonto, sparbuch, tagesgeld, tagesgeldkonto, erspartes, rücklagen',
    card: 'karte',
    credit: 'kreditkarte',
    investment: 'depot',
    loan: 'kredit, darlehen',
  },
  classes: {
    filler: `äh, ähm, also, bitte, okay, ja, mal, ich, wir, mir, uns, es, hab, habe, haben, hat, hatte, war, waren, ist, sind, bin, wurde, wurden, noch, nur, gerade, eben, so, etwa, ca, circa, ungefähr, rund, insgesamt, zusammen, notiere, trag, trage, eintragen, buche, ausgabe, geholt, gemacht, macht, je, à, mich, hat mir, haben mir, wurden mir, wurde mir`,
    article:
      'der, die, das, den, dem, des, ein, eine, einen, einem, einer, nen, ne, mein, meine, meinen, meinem, meiner, unser, unsere, jeden',
    preposition: 'bei, beim, im, am, an, ohne',
    purpose: 'für, fürs, fuer',
    source: 'von, vom, aus',
    destination: 'auf, aufs, nach, zu, zum, zur, ins, in, an',
    instrument: 'mit, per, über, via, in',
    conjunction: 'und, plus, sowie',
    separator: 'dann, danach, und dann, außerdem',
    plain: 'in der bar, an der bar, einer bar, die bar',
    numberJoiner: 'und',
    decimalPoint: 'komma',
    half: 'halbe, eine halbe, einhalb',
    scaleSuffix: 'tsd, mio, mrd',
    ordinalSuffix: '., ten, ter',
    counter: `uhr, nacht, nächte, stunde, stunden, std, minuten, person, personen, leute, mal, prozent, liter, gramm, meter, kilometer,
      stück, stk, paar, flaschen, dosen, packungen, kisten, kugeln, zoll, er, aktien`,
    label: 'um, nummer, linie, größe, gleis, ice, rechnung nr',
    modelName: 's, u, re, rb',
    unitPrice: 'pro stück, pro person, das stück',
    agoPrefix: 'vor',
    datePrefix: 'von, für, in, der, im',
    dayPrefix: 'am, vom, den, zum',
    timeOfDay: 'morgen, früh, vormittag, mittag, nachmittag, abend, nacht',
    since: 'seit',
    spendVerb:
      'ausgegeben, ausgeben, gekauft, gekostet, kostet, kostete, kosten, bestellt, gegeben, abgebucht',
    payVerb:
      'bezahlt, gezahlt, zahle, bezahle, zahlte, abbezahlt, beglichen, ausgeglichen, getilgt',
    incomeVerb: `verdient, verkauft, gewonnen, gefunden, eingenommen, gutgeschrieben, einnahme, geldeingang, geerbt, hat mir, haben mir, wurden mir, wurde mir`,
    refundVerb:
      'erstattet, zurückerstattet, zurückbekommen, zurückgekriegt, zurückerhalten, zurückgegeben, zurückgeschickt, geld zurück',
    refundParticle: 'zurück',
    transferVerb:
      'überwiesen, überweisung, überweise, überweisen, umgebucht, umbuchung, umbuchen, übertrag, übertragen, verschoben, transferiert, transfer, gespart, investiert, geschoben',
    withdrawalVerb:
      'abgehoben, abheben, abhebung, geldautomat, geldautomaten, bankomat, bancomat, bargeldabhebung, barabhebung',
    depositVerb: 'eingezahlt, einzahlen, einzahlung, einbezahlt, bareinzahlung',
    accountNoun: 'konto, karte',
    generic: `rechnung, gebühr, gebühren, ticket, tickets, karte, karten, kosten, beitrag, laden, geschäft, einkauf, abo, bestellung, trinkgeld, reparatur,
      kinder, service, geld, zeug, sachen, mittel, abrechnung, geldautomat, markt, besuch, fahrkarte, fahrschein, fahrt, einzelfahrt`,
    statementNoise:
      'lastschrift, kartenzahlung, überweisung, dauerauftrag, girocard, gmbh, danke, sagt, einkauf, folgelastschrift',
    questionWord: 'wie viel, wieviel, wie viele, wie hoch, wie oft, wofür',
    questionOpener: 'was, wie, wo, wann, warum, zeig, zeige, kann ich',
    questionFiller:
      'geld, bisher, aktuell, aktueller, jetzt, schon, drauf, liegt, alles, denn, gesamt',
    categoryName: `essen, essen gehen, restaurants, lebensmittel, einkäufe, transport, verkehr, mobilität, wohnen, nebenkosten, gesundheit, shopping, freizeit,
      unterhaltung, reisen, urlaub, bildung, abos, versicherungen, körperpflege, familie, geschenke, steuern, gehalt, lohn`,
    spendingNoun: 'ausgaben, gesamtausgaben',
    incomeNoun: 'einnahmen, einkünfte',
    balanceNoun: 'kontostand, saldo, stand,  geld habe ich',
    netWorthNoun: 'vermögen, nettovermögen, gesamtvermögen, reinvermögen',
    unsupportedTopic:
      'wie oft, durchschnitt, durchschnittlich, budget, wann, warum, wo, meisten, größte, wofür',
    routeName: `flug, zimmer, tisch, super`,
    debtVerb: `schulde, schulden`,
    billNoun: `rechnung, abrechnung`,
    receiptVerb: `bekommen, erhalten, gekriegt, eingegangen`,
    chargeNoun: `rechnung, strafzettel, knöllchen, mahnung, bußgeld, strafe`,
  },
};
