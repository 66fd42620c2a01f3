import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Appearance } from 'react-native';

import { createHttpApi } from './api/httpApi';
import { NativeDatePicker } from './DatePicker';
import { deviceSecurity } from './deviceSecurity';
import { deviceFiles } from './files';
import { createDeviceNetworkMonitor } from './network';
import { deviceSpeechRecognizer } from './speechRecognizer';
import { openSqliteConnection } from './sqlite';
import { secureTokenStore } from './tokenStore';
import type { Services } from './types';

export function createDeviceServices(apiUrl: string): Services {
  return {
    openSqliteConnection,
    createId: randomUUID,
    getDeviceLocales: getLocales,
    setNativeColorScheme: (scheme) => Appearance.setColorScheme(scheme),
    DatePicker: NativeDatePicker,
    files: deviceFiles,
    speech: deviceSpeechRecognizer,
    security: deviceSecurity,
    api: createHttpApi(apiUrl),
    network: createDeviceNetworkMonitor(),
    tokenStore: secureTokenStore,
  };
}
