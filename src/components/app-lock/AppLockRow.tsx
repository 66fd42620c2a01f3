import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';

import { useI18n } from '../../contexts/i18n';
import { useServices } from '../../contexts/services';
import { useTrackFeature } from '../../hooks/useTrackFeature';
import { updateSettings, useSettings } from '../../stores/settings';
import { showToast } from '../../stores/toast';
import { SwitchRow } from '../ui/FieldRow';

export function AppLockRow(): ReactNode {
  const { t } = useI18n();
  const { security } = useServices();
  const trackFeature = useTrackFeature();
  const isEnabled = useSettings((settings) => settings.isAppLockEnabled);

  async function setAppLockEnabled(isAppLockEnabled: boolean): Promise<void> {
    const result = await security.authenticate(t('settings.appLock.confirmPrompt'));
    if (result === 'failure') return;
    if (result === 'notEnrolled' && isAppLockEnabled) {
      showToast({ message: t('settings.appLock.passcodeNeeded') });
      return;
    }
    updateSettings({ isAppLockEnabled });
    if (isAppLockEnabled) trackFeature('appLock');
  }

  return (
    <SwitchRow
      icon={LockKeyhole}
      title={t('settings.appLock.title')}
      subtitle={t('settings.appLock.description')}
      isOn={isEnabled}
      onChange={setAppLockEnabled}
    />
  );
}
