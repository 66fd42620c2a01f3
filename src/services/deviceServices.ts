import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Appearance } from 'react-native';

import { NativeDatePicker } from './DatePicker';
import { deviceFiles } from './files';
import { openSqliteConnection } from './sqlite';
import type { Services } from './types';

export function createDeviceServices(): Services {
  return {
    openSqliteConnection,
    createId: randomUUID,
    getDeviceLocales: getLocales,
    setNativeColorScheme: (scheme) => Appearance.setColorScheme(scheme),
    DatePicker: NativeDatePicker,
    files: deviceFiles,
  };
}
