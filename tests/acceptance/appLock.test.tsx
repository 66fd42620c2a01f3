import { act } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';

import { FILE_DIALOG_TIMEOUT_MS } from '../../src/hooks/useAppLock';
import { trackSystemDialog } from '../../src/services/systemDialogs';
import { useSettings } from '../../src/stores/settings';
import {
  advanceTime,
  createPhone,
  pressControl,
  renderApp,
  screen,
  setSwitch,
  typeText,
} from '../support/renderApp';

const listeners = new Set();
AppState.addEventListener = (_, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

async function emitAppStates(...states) {
  for (const state of states)
    await act(async () => listeners.forEach((listener) => listener(state)));
}

async function launchApp({ isAppLockEnabled = true, result = 'success', url = '/settings' } = {}) {
  const phone = await createPhone({ settings: { isAppLockEnabled } });
  const { security } = phone.services;
  security.respond = () => result;
  await renderApp(phone, url);
  await advanceTime(0);
  return security;
}

/** Leaves for the file picker, and returns after durationMs. */
async function visitSystemDialog(durationMs) {
  void trackSystemDialog(new Promise((resolve) => setTimeout(resolve, durationMs)));
  await emitAppStates('background');
  await advanceTime(durationMs);
  await emitAppStates('active');
}

const isLocked = () => screen.queryByText('Emberlog is locked') !== null;

describe('the switch', () => {
  test('turns the lock on after a prompt, and hides the preview', async () => {
    const security = await launchApp({ isAppLockEnabled: false });

    await setSwitch('App lock', true);

    expect(security).toMatchObject({ promptCount: 1, isPreviewHidden: true });
    expect(isLocked()).toBe(false);
  });

  test('turns the lock off, and shows the preview again', async () => {
    const security = await launchApp();

    await setSwitch('App lock', false);

    expect(security.isPreviewHidden).toBe(false);
  });

  test.each([true, false])('stays at %s after a failed prompt', async (isAppLockEnabled) => {
    const security = await launchApp({ isAppLockEnabled });
    security.respond = () => 'failure';

    await setSwitch('App lock', !isAppLockEnabled);

    expect(useSettings.getState()).toMatchObject({ isAppLockEnabled });
  });

  test('asks for a passcode on a phone that has none', async () => {
    await launchApp({ isAppLockEnabled: false, result: 'notEnrolled' });

    await setSwitch('App lock', true);

    expect(screen.getByText(/Set a passcode/)).toBeOnTheScreen();
  });
});

describe('the lock', () => {
  test('hides the app on launch while the prompt fails', async () => {
    await launchApp({ result: 'failure' });

    expect(isLocked()).toBe(true);
    expect(screen.queryByRole('tab', { name: 'Log' })).toBeNull();
  });

  test('opens when a second prompt succeeds', async () => {
    const security = await launchApp({ result: 'failure' });
    security.respond = () => 'success';

    await pressControl('Unlock');

    expect(isLocked()).toBe(false);
  });

  test('covers the app as soon as it goes to the background', async () => {
    await launchApp();

    await emitAppStates('inactive', 'background');

    expect(isLocked()).toBe(true);
  });

  test('keeps unsaved input', async () => {
    await launchApp({ url: '/category-editor' });
    await typeText('Name', 'Hobbies');

    await emitAppStates('background', 'active');

    expect(screen.getByDisplayValue('Hobbies')).toBeOnTheScreen();
  });

  test.each([
    ['inactive', 'success'],
    ['inactive', 'failure'],
    ['background', 'success'],
    ['background', 'failure'],
  ])('does not prompt again after a prompt that made it %s ends in %s', async (state, result) => {
    const security = await launchApp();
    security.promptCount = 0;
    security.respond = () => new Promise((resolve) => setTimeout(resolve, 100, result));

    await emitAppStates('background', 'active', state);
    await advanceTime(100);
    await emitAppStates('active');

    expect(security.promptCount).toBe(1);
    expect(isLocked()).toBe(result === 'failure');
  });

  // On iOS the picker stays inside the app, so the background state means that the user left.
  test('prompts after a short visit to the file picker only on iOS', async () => {
    const security = await launchApp();
    security.respond = () => 'failure';

    await visitSystemDialog(5000);

    expect(isLocked()).toBe(Platform.OS === 'ios');
  });

  test('prompts after the file picker stayed open past its timeout', async () => {
    const security = await launchApp();
    security.respond = () => 'failure';

    await visitSystemDialog(FILE_DIALOG_TIMEOUT_MS + 1);

    expect(isLocked()).toBe(true);
  });

  test('turns itself off once the passcode is removed', async () => {
    await launchApp({ result: 'notEnrolled' });

    expect(isLocked()).toBe(false);
    expect(screen.getByText(/App lock is off/)).toBeOnTheScreen();
  });
});
