import { execFileSync } from 'node:child_process';

import { getMonthEnd, isLocalDate, shiftMonths } from './dates';

test('06:00 in Tokyo on June 1 is dated June 1', () => {
  // Jest cannot change its own time zone, so the date is computed in a child process.
  const script = `require('./src/domain/dates').toLocalDate(new Date('2026-05-31T21:00:00Z'))`;

  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
    encoding: 'utf8',
    env: { ...process.env, TZ: 'Asia/Tokyo' },
  });

  expect(output.trim()).toBe('2026-06-01');
});

test.each([
  ['2024-02-29', true],
  ['2026-02-29', false],
  ['2026-6-1', false],
  ['1899-12-31', false],
])('isLocalDate(%s) is %s', (text, expected) => {
  expect(isLocalDate(text)).toBe(expected);
});

test('adding a month clamps the day to the end of the month', () => {
  expect(shiftMonths('2026-01-31', 1)).toBe('2026-02-28');
});

test('February of a leap year ends on the 29th', () => {
  expect(getMonthEnd('2028-02')).toBe('2028-02-29');
});
