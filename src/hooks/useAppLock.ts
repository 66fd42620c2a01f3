import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, type AppStateStatus, Keyboard, Platform } from 'react-native';

import { useI18n } from '../contexts/i18n';
import { useServices } from '../contexts/services';
import { isSystemDialogOpen } from '../services/systemDialogs';
import { updateSettings, useSettings } from '../stores/settings';
import { showToast } from '../stores/toast';

/** How long Android's file picker or share sheet may stay open before the return needs a prompt. */
export const FILE_DIALOG_TIMEOUT_MS = 60_000;

interface AppLock {
  isLocked: boolean;
  requestUnlock(): Promise<void>;
}

/** Locks on launch and whenever the app leaves the screen, and prompts once on each return. */
export function useAppLock(): AppLock {
  const { t } = useI18n();
  const { security } = useServices();
  const isEnabled = useSettings((settings) => settings.isAppLockEnabled);
  const [isLocked, setIsLocked] = useState(isEnabled);
  const isPrompting = useRef(false);
  /** Set while in the background. A return before exemptUntilMs needs no prompt. */
  const backgroundState = useRef<{ exemptUntilMs: number } | null>(null);
  if (isLocked && !isEnabled) setIsLocked(false);

  async function requestUnlock(): Promise<void> {
    if (isPrompting.current) return;
    isPrompting.current = true;
    const result = await security
      .authenticate(t('settings.appLock.unlockPrompt'))
      .finally(() => (isPrompting.current = false));
    if (result === 'success') setIsLocked(false);
    // Removing a passcode requires that passcode, so only the owner can have done it.
    if (result === 'notEnrolled') {
      updateSettings({ isAppLockEnabled: false });
      showToast({ message: t('settings.appLock.turnedOff') });
    }
  }

  // The prompt makes iOS inactive, and Android's passcode screen sends the app to the background.
  const handleAppState = useEffectEvent((state: AppStateStatus) => {
    if (state === 'background' && !isPrompting.current) {
      const isExempt = Platform.OS === 'android' && isSystemDialogOpen() && !isLocked;
      backgroundState.current = {
        exemptUntilMs: isExempt ? Date.now() + FILE_DIALOG_TIMEOUT_MS : 0,
      };
      Keyboard.dismiss();
      setIsLocked(true);
    } else if (state === 'active' && backgroundState.current) {
      if (Date.now() < backgroundState.current.exemptUntilMs) setIsLocked(false);
      else void requestUnlock();
      backgroundState.current = null;
    }
  });
  const promptIfLocked = useEffectEvent(() => {
    if (isLocked) void requestUnlock();
  });

  useEffect(() => {
    if (!isEnabled) return;
    promptIfLocked();
    void security.setPreviewHidden(true);
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => {
      subscription.remove();
      backgroundState.current = null;
      void security.setPreviewHidden(false);
    };
  }, [isEnabled, security]);

  return { isLocked, requestUnlock };
}
