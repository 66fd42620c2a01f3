import { addDatabaseFaults } from './databaseFault';
import { browserFiles } from './files';
import { setFontScale } from './fontScale';
import { installBrowserPolyfills } from './polyfills';
import { createBrowserServerServices } from './server';
import { createBrowserSpeechRecognizer } from './speech';
import type { Services } from '../../src/services/types';
import { useSettings } from '../../src/stores/settings';
import { createFakeDeviceSecurity } from '../fakes/deviceSecurity';
import { FakeDatePicker } from '../fakes/FakeDatePicker';
import { createFakeDeviceLocale } from '../fakes/locale';

/** Replaces the device services that a browser lacks. */
export function createBrowserServices(deviceServices: Services): Services {
  installBrowserPolyfills();
  // Browser tests change the language and the text size of an open screen through these.
  Object.assign(window, { preview: { settingsStore: useSettings, setFontScale } });
  return {
    ...deviceServices,
    ...createBrowserServerServices(deviceServices),
    openSqliteConnection: addDatabaseFaults(deviceServices.openSqliteConnection),
    getDeviceLocales: () => navigator.languages.map(createFakeDeviceLocale),
    setNativeColorScheme: () => {},
    DatePicker: FakeDatePicker,
    files: browserFiles,
    speech: createBrowserSpeechRecognizer(),
    security: createFakeDeviceSecurity((message) => (confirm(message) ? 'success' : 'failure')),
  };
}
