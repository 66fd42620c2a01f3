import { replayWithdrawals } from './fiPlanReplay';

test.each([
  [1, 30, 123, 126],
  [1, 50, 98, 106],
  [0.75, 30, 123, 126],
  [0.75, 50, 95, 106],
  [0.5, 30, 120, 126],
  [0.5, 50, 73, 106],
])(
  '4%% with a stock share of %f lasts %i years in %i of %i periods',
  (stockShare, yearCount, successCount, periodCount) => {
    const replay = replayWithdrawals({ withdrawalRate: 0.04, stockShare, yearCount });

    expect([replay.successCount, replay.periods.length]).toEqual([successCount, periodCount]);
  },
);

test('the worst period is the one that ran out soonest', () => {
  const replay = replayWithdrawals({ withdrawalRate: 0.04, stockShare: 0.5, yearCount: 50 });

  const fundedYearCounts = replay.periods.map(({ fundedYearCount }) => fundedYearCount);
  expect(replay.worstPeriod.fundedYearCount).toBe(Math.min(...fundedYearCounts));
});

test('when every period lasts, the worst is the one that ended lowest', () => {
  const replay = replayWithdrawals({ withdrawalRate: 0.02, stockShare: 0.75, yearCount: 30 });

  const finalBalances = replay.periods.map(({ finalBalance }) => finalBalance);
  expect(replay.worstPeriod.finalBalance).toBe(Math.min(...finalBalances));
});
