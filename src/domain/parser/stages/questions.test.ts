import { createTestParser } from '../../../../tests/support/phraseParsing';
import { DEFAULT_CATEGORIES } from '../../categories';

function parseQuestion(phrase, locale) {
  return createTestParser(locale).parsePhrase(phrase).question;
}

it.each([
  ['en-US', 'how much on food this month?'],
  ['es-ES', '¿cuánto gasté en comida este mes?'],
  ['de-DE', 'wie viel habe ich diesen Monat für Essen ausgegeben'],
  ['fr-FR', "combien j'ai dépensé en restaurants ce mois-ci"],
  ['pt-BR', 'quanto gastei com comida este mês'],
  ['zh-CN', '这个月吃饭花了多少钱'],
  ['ja-JP', '今月の外食はいくら'],
])('asks for a category total: %s %j', (locale, phrase) => {
  expect(parseQuestion(phrase, locale)).toEqual({
    kind: 'total',
    type: 'expense',
    categoryId: DEFAULT_CATEGORIES.food.id,
    searchText: null,
    range: { startDate: '2027-01-01', endDate: '2027-01-31' },
  });
});

it('searches for a subject that is narrower than a category', () => {
  expect(parseQuestion('how much did I spend at Starbucks')).toMatchObject({
    categoryId: null,
    searchText: 'Starbucks',
  });
});

it('asks for income', () => {
  expect(parseQuestion('how much did I earn')).toMatchObject({
    type: 'income',
    categoryId: null,
    searchText: null,
  });
});

it.each([
  ['yesterday', '2027-01-12', '2027-01-12'],
  ['last week', '2027-01-04', '2027-01-10'],
  ['in March', '2026-03-01', '2026-03-31'],
  ['in 2026', '2026-01-01', '2026-12-31'],
  ['in the last 30 days', '2026-12-15', '2027-01-13'],
  ['since Monday', '2027-01-11', '2027-01-13'],
])('reads the period %j', (period, startDate, endDate) => {
  expect(parseQuestion(`what did I spend ${period}`).range).toEqual({ startDate, endDate });
});

it.each([
  ['en-US', 'how much is in my savings account'],
  ['es-ES', 'cuánto tengo en Savings'],
  ['de-DE', 'Kontostand Savings'],
  ['fr-FR', 'solde de Savings'],
  ['pt-BR', 'quanto tenho na poupança'],
  ['zh-CN', 'Savings里还有多少钱'],
  ['ja-JP', 'Savingsの残高'],
])('asks for a balance: %s %j', (locale, phrase) => {
  expect(parseQuestion(phrase, locale)).toEqual({ kind: 'balance', accountId: 'Savings' });
});

it.each([
  ['en-US', "what's my net worth"],
  ['es-ES', 'cuál es mi patrimonio'],
  ['de-DE', 'wie hoch ist mein Vermögen'],
  ['fr-FR', 'quel est mon patrimoine'],
  ['pt-BR', 'qual é o meu patrimônio'],
  ['zh-CN', '我的净资产是多少'],
  ['ja-JP', '純資産は？'],
])('asks for net worth: %s %j', (locale, phrase) => {
  expect(parseQuestion(phrase, locale)).toEqual({ kind: 'netWorth' });
});

it.each([
  ['did I spend more than 50 on gas?'],
  ['what is the weather'],
  ['how much did I spend on the visa'],
  ['net worth last year'],
  ['savings balance 5000'],
])('neither answers nor records %j', (phrase) => {
  expect(parseQuestion(phrase)).toEqual({ kind: 'unsupported' });
});

it.each([
  ['en-US', 'lunch 15?'],
  ['en-US', 'work expenses'],
  ['es-ES', 'recarga de saldo 10'],
  ['ja-JP', 'いくら丼 1500円'],
])('records %s %j', (locale, phrase) => {
  expect(createTestParser(locale).parsePhrase(phrase).kind).toBe('drafts');
});

it.each([
  ['es-ES', '¿gasté más de 50 en café?'],
  ['de-DE', 'habe ich 50 Euro für Kaffee ausgegeben?'],
  ['pt-BR', 'gastei mais de 50 em café?'],
  ['fr-FR', "j'ai payé les 800 du loyer ?"],
  ['ja-JP', '今月コーヒーに5000円以上使った？'],
  ['ja-JP', '家賃80000円を払いましたか'],
])('makes no draft of a yes-or-no question: %s %j', (locale, phrase) => {
  expect(createTestParser(locale).parsePhrase(phrase).kind).toBe('question');
});
