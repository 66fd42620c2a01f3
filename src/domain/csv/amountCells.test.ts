import { parseAmountCell, toAmountValue } from './amountCells';

test.each([
  [' -45.5 €', '-45.5'],
  ['$-49.25', '-49.25'],
  ['-$1,071.10', '-1071.1'],
  ['(1,234.50)', '-1234.5'],
  ['1.234,50-', '-1234.5'],
  ['−1\u202f234,5', '-1234.5'],
  ["CHF 1'234.05", '1234.05'],
  ['12,50 S', '-12.5'],
  ['12.50 CR', '12.5'],
  ['12,- €', '12'],
  ['▲１，２００円', '-1200'],
  ['1,20,000.00', '120000'],
  ['-1.695e+01', '-16.95'],
  ['.5', '0.5'],
  ['0,125', '0.125'],
])('reads %j as %s', (text, expected) => {
  expect(toAmountValue(parseAmountCell(text), '.').toFixed()).toBe(expected);
});

test.each([
  'pending',
  'about 12',
  '31.01.2026',
  '2026-01-31',
  '1,2,3',
  '12 50',
  '5%',
  '1.5k',
  '#N/A',
])('rejects %j', (text) => {
  expect(parseAmountCell(text)).toBeNull();
});

test.each([
  ['.', '1.234'],
  [',', '1234'],
])('reads 1.234 with the column mark %j as %s', (mark, expected) => {
  expect(toAmountValue(parseAmountCell('1.234'), mark).toFixed()).toBe(expected);
});
