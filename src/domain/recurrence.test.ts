import { findNextDate, getOccurrenceId, listDueDates, type Schedule } from './recurrence';

function buildSchedule(frequency: Schedule['frequency'], startDate: string, overrides = {}) {
  return { frequency, startDate, activeFromDate: startDate, endDate: null, ...overrides };
}

describe('listDueDates', () => {
  test('a monthly schedule from January 31 returns to the last day of each month', () => {
    const dates = listDueDates(buildSchedule('monthly', '2026-01-31'), '2026-04-30');

    expect(dates).toEqual(['2026-01-31', '2026-02-28', '2026-03-31', '2026-04-30']);
  });

  test('a yearly schedule from February 29 returns to it in the next leap year', () => {
    const dates = listDueDates(buildSchedule('yearly', '2024-02-29'), '2028-03-01');

    expect(dates).toEqual(['2024-02-29', '2025-02-28', '2026-02-28', '2027-02-28', '2028-02-29']);
  });

  test('a weekly schedule keeps its weekday after activeFromDate', () => {
    const schedule = buildSchedule('weekly', '2026-03-02', { activeFromDate: '2026-03-17' });

    expect(listDueDates(schedule, '2026-04-05')).toEqual(['2026-03-23', '2026-03-30']);
  });

  test('endDate is inclusive', () => {
    const schedule = buildSchedule('monthly', '2026-01-01', { endDate: '2026-02-01' });

    expect(listDueDates(schedule, '2026-06-15')).toEqual(['2026-01-01', '2026-02-01']);
  });

  test('nothing is due before startDate', () => {
    expect(listDueDates(buildSchedule('weekly', '2026-07-01'), '2026-06-15')).toEqual([]);
  });
});

describe('findNextDate', () => {
  test('skips a date that is today', () => {
    expect(findNextDate(buildSchedule('monthly', '2026-01-15'), '2026-06-15')).toBe('2026-07-15');
  });

  test('returns null when the next date is after endDate', () => {
    const schedule = buildSchedule('monthly', '2026-01-15', { endDate: '2026-07-14' });

    expect(findNextDate(schedule, '2026-06-15')).toBeNull();
  });
});

test('an occurrence id is the UUID v5 that every release derives', () => {
  expect(getOccurrenceId('00000000-0000-4000-8000-000000000001', '2026-06-01')).toBe(
    'da39b7e1-45bb-505a-8bf2-384b74933dd3',
  );
});
