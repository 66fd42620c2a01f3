import { browserFiles } from './files';
import { installBrowserPolyfills } from './polyfills';
import { createBrowserServerServices } from './server';
import { createBrowserSpeechRecognizer } from './speech';
import type { Services } from '../../src/services/types';
import { createFakeDeviceSecurity } from '../fakes/deviceSecurity';
import { FakeDatePicker } from '../fakes/FakeDatePicker';
import { createFakeDeviceLocale } from '../fakes/locale';

/** Replaces the device services that a browser lacks. */
export function createBrowserServices(deviceServices: Services): Services {
  installBrowserPolyfills();
  return {
    ...deviceServices,
    ...createBrowserServerServices(deviceServices),
    getDeviceLocales: () => navigator.languages.map(createFakeDeviceLocale),
    setNativeColorScheme: () => {},
    DatePicker: FakeDatePicker,
    files: browserFiles,
    speech: createBrowserSpeechRecognizer(),
    security: createFakeDeviceSecurity((message) => (confirm(message) ? 'success' : 'failure')),
  };
}
