import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

/** notEnrolled: the phone has neither a passcode nor biometrics, so no prompt was shown. */
export type AuthenticationResult = 'success' | 'failure' | 'notEnrolled';

export interface DeviceSecurity {
  /** Asks for the phone's biometrics or passcode. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
  /** Hides or shows the app's content in the app switcher. */
  setPreviewHidden(isHidden: boolean): Promise<void>;
}

const MAX_BLUR_INTENSITY = 1;

export const deviceSecurity: DeviceSecurity = {
  async authenticate(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'notEnrolled';
    return (await authenticateAsync({ promptMessage })).success ? 'success' : 'failure';
  },

  setPreviewHidden(isHidden) {
    // Android's only means is FLAG_SECURE, which also blocks screenshots.
    if (Platform.OS === 'android') {
      return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return isHidden
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
