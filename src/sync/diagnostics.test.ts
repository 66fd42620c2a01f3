import { createDiagnostics } from './diagnostics';
import { ValidationError } from '../domain/validationError';

const EVENT = { kind: 'screen', name: 'log' };

beforeEach(() => jest.useFakeTimers());

function createEnabledDiagnostics() {
  const sendEvents = jest.fn().mockResolvedValue(undefined);
  const diagnostics = createDiagnostics({ sendEvents });
  diagnostics.setEnabled(true);
  return { ...diagnostics, sendEvents };
}

test("events are sent in batches within the server's limit", async () => {
  const { trackEvent, sendEvents } = createEnabledDiagnostics();

  for (let index = 0; index < 130; index++) trackEvent(EVENT);
  await jest.runAllTimersAsync();

  expect(sendEvents.mock.calls.map(([events]) => events.length)).toEqual([100, 30]);
});

test('opting out drops the queued events', async () => {
  const { trackEvent, setEnabled, sendEvents } = createEnabledDiagnostics();
  trackEvent(EVENT);

  setEnabled(false);
  await jest.runAllTimersAsync();

  expect(sendEvents).not.toHaveBeenCalled();
});

test('an event from before the opt-in is never sent', async () => {
  const { trackEvent, setEnabled, flushEvents, sendEvents } = createEnabledDiagnostics();
  setEnabled(false);
  trackEvent(EVENT);

  setEnabled(true);
  await flushEvents();

  expect(sendEvents).not.toHaveBeenCalled();
});

test.each([
  [new TypeError('Lunch 15'), 'TypeError'],
  [new ValidationError('invalid', 'note'), 'Other'],
  ['Lunch 15', 'Other'],
])('a crash report for %p holds only the name %s', async (error, name) => {
  const { reportCrash, sendEvents } = createEnabledDiagnostics();

  await reportCrash(error);

  expect(sendEvents.mock.calls).toEqual([[[{ kind: 'crash', name }]]]);
});
