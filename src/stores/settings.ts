import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { LanguagePreference } from '../i18n/locale';

export type ThemePreference = 'system' | 'light' | 'dark';

/** These belong to the device and never sync. */
export interface DeviceSettings {
  theme: ThemePreference;
  language: LanguagePreference;
  isWelcomeDone: boolean;
  isOnboardingDone: boolean;
  isSyncEnabled: boolean;
  isDiagnosticsEnabled: boolean;
  isAppLockEnabled: boolean;
  areAmountsHidden: boolean;
}

export const DEFAULT_SETTINGS: DeviceSettings = {
  theme: 'system',
  language: 'system',
  isWelcomeDone: false,
  isOnboardingDone: false,
  isSyncEnabled: true,
  isDiagnosticsEnabled: true,
  isAppLockEnabled: false,
  areAmountsHidden: false,
};

/** Startup calls `useSettings.persist.rehydrate()` and waits for it before the first screen. */
export const useSettings = create<DeviceSettings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: 'settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function updateSettings(changes: Partial<DeviceSettings>): void {
  useSettings.setState(changes);
}
