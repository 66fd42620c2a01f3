import type { ComponentType } from 'react';

import type { Api } from './api/types';
import type { DatePickerProps } from './DatePicker';
import type { DeviceSecurity } from './deviceSecurity';
import type { FileService } from './files';
import type { NetworkMonitor } from './network';
import type { SpeechRecognizer } from './speech';
import type { TokenStore } from './tokenStore';
import type { SqliteConnection } from '../db/connection';
import type { DeviceLocale } from '../i18n/locale';

/** Every outside resource. An entry point passes one implementation to registerApp. */
export interface Services {
  openSqliteConnection(): Promise<SqliteConnection>;
  createId(): string;
  getDeviceLocales(): DeviceLocale[];
  /** Makes native views (keyboard, date picker, share sheet) follow the app's theme. */
  setNativeColorScheme(scheme: 'light' | 'dark' | 'unspecified'): void;
  DatePicker: ComponentType<DatePickerProps>;
  files: FileService;
  speech: SpeechRecognizer;
  security: DeviceSecurity;
  api: Api;
  network: NetworkMonitor;
  tokenStore: TokenStore;
}
