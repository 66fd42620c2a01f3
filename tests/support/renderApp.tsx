import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { createTestDatabase, TEST_TODAY } from './testDatabase';
import { createFakeApi } from '../../dev/fakes/api';
import { createFakeDeviceSecurity } from '../../dev/fakes/deviceSecurity';
import { FakeDatePicker } from '../../dev/fakes/FakeDatePicker';
import { createFakeFileService } from '../../dev/fakes/files';
import { createFakeDeviceLocale } from '../../dev/fakes/locale';
import { openNodeSqliteConnection } from '../../dev/fakes/nodeSqlite';
import { createFakeSpeechRecognizer } from '../../dev/fakes/speech';
import { createFakeTokenStore } from '../../dev/fakes/tokenStore';
import { ServicesContext } from '../../src/contexts/services';
import { toDate } from '../../src/domain/dates';
import { closeAssistant } from '../../src/stores/assistant';
import { closeDialog } from '../../src/stores/dialog';
import { useLogMonth } from '../../src/stores/log';
import { DEFAULT_SETTINGS, useSettings } from '../../src/stores/settings';
import { hideToast } from '../../src/stores/toast';

/**
 * A phone before launch: fake device services, and real SQLite behind `database`, through which a
 * test arranges the ledger and reads it back. Its clock stands at noon of TEST_TODAY.
 */
export async function createPhone({ locale = 'en-US', settings = {}, services = {} } = {}) {
  jest.useFakeTimers({ now: toDate(TEST_TODAY) });
  await AsyncStorage.clear();
  closeAssistant();
  closeDialog(null);
  hideToast();
  useLogMonth.setState({ month: null });
  useSettings.setState({
    ...DEFAULT_SETTINGS,
    isWelcomeDone: true,
    isOnboardingDone: true,
    ...settings,
  });

  const connection = openNodeSqliteConnection();
  const deviceLocale = createFakeDeviceLocale(locale);
  const database = await createTestDatabase({
    connection,
    regionCurrency: deviceLocale.currencyCode,
  });
  const api = createFakeApi();
  return {
    connection,
    database,
    services: {
      openSqliteConnection: async () => connection,
      createId: randomUUID,
      getDeviceLocales: () => [deviceLocale],
      setNativeColorScheme: jest.fn(),
      DatePicker: FakeDatePicker,
      files: createFakeFileService(),
      speech: createFakeSpeechRecognizer(),
      security: createFakeDeviceSecurity(),
      api,
      network: api,
      tokenStore: createFakeTokenStore(),
      ...services,
    },
  };
}

/** Launches the real routes on phone, and waits for the first screen. */
export async function renderApp(phone, initialUrl = '/') {
  // Lets the arranged records be older than anything that the test then does.
  jest.advanceTimersByTime(1000);
  const result = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={phone.services}>{children}</ServicesContext>,
  });
  await screen.findAllByRole('heading');
  return result;
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function setSwitch(label, isOn) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', isOn);
  await advanceTime(0);
}

const KEY_LABELS = {
  '.': 'Decimal point',
  '+': 'Plus',
  '-': 'Minus',
  '×': 'Multiply',
  '÷': 'Divide',
  '=': 'Equals',
};

/** Presses calculator keys, such as `12.5×2=`. */
export async function pressKeys(keys) {
  for (const key of keys) await pressControl(KEY_LABELS[key] ?? key);
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export { screen };
