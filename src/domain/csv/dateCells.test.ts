import { cleanDateCell, parseDate, parseMonthEnd } from './dateCells';

test.each([
  '2026-03-04',
  '2026-03-04T23:30:00-08:00',
  '2026/3/4 9:05',
  '20260304',
  '04032026',
  '4.3.26',
  '04/03/2026 06:50 PM',
  '4-Mar-26',
  'March 4th, 2026',
  'Wed, 04 Mar 2026',
  'Mi. 04.03.2026',
  '4. März 2026',
  '4 de marzo de 2026',
  '2026年3月4日(水)',
  '令和8年3月4日',
  '46085',
])('reads %j as March 4, 2026', (text) => {
  expect(parseDate(cleanDateCell(text), 'dayFirst')).toBe('2026-03-04');
});

test.each(['31/02/2026', '04/03', '2026-13-01', '1.1.1800', 'offen', ''])('rejects %j', (text) => {
  expect(parseDate(cleanDateCell(text), 'dayFirst')).toBeNull();
});

test.each(['2028-02', 'Feb 2028', '02/2028', '2028年2月'])(
  'reads the month %j as its last day',
  (text) => {
    expect(parseMonthEnd(cleanDateCell(text))).toBe('2028-02-29');
  },
);
