import { tokenizeText } from './tokenize';

it('folds case, accents and width', () => {
  expect(tokenizeText('CAFÉ ３８').map(({ text }) => text)).toEqual(['cafe', '38']);
});

it('keeps source offsets where normalization changes the length', () => {
  const source = 'Straße ｺｰﾋｰ 4';

  const tokens = tokenizeText(source);

  expect(tokens.map(({ start, end }) => source.slice(start, end)).join('|')).toBe(
    'Straße|ｺ|ｰ|ﾋ|ｰ|4',
  );
});

it('gives katakana and hiragana the same key', () => {
  const getKeys = (text) => tokenizeText(text).map(({ key }) => key);

  expect(getKeys('ﾊﾞｽ')).toEqual(getKeys('ばす'));
});

it('splits a numeral from the letters that it touches', () => {
  expect(tokenizeText('beer7.50').map(({ text }) => text)).toEqual(['beer', '7.50']);
});

it('joins a possessive and splits an elision', () => {
  expect(tokenizeText("Joe’s d'essence").map(({ text }) => text)).toEqual(['joes', 'd', 'essence']);
});

it('reads a full-width comma as a separator unless three digits follow', () => {
  expect(tokenizeText('156，10 4，565').map(({ text }) => text)).toEqual([
    '156',
    '、',
    '10',
    '4,565',
  ]);
});
