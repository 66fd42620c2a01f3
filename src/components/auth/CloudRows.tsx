import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactNode } from 'react';

import { DiagnosticsRow } from './DiagnosticsRow';
import { useI18n } from '../../contexts/i18n';
import { useSession } from '../../stores/session';
import { updateSettings, useSettings } from '../../stores/settings';
import { SwitchRow } from '../ui/FieldRow';

/** The sync and diagnostics switches. Renders nothing for a guest. */
export function CloudRows(): ReactNode {
  const { t } = useI18n();
  const isGuest = useSession((session) => session.status === 'guest');
  const isOn = useSettings((settings) => settings.isSyncEnabled);
  if (isGuest) return null;
  return (
    <>
      <SwitchRow
        icon={Cloud}
        color="blue"
        title={t('auth.sync.title')}
        isOn={isOn}
        onChange={(isSyncEnabled) => updateSettings({ isSyncEnabled })}
      />
      <DiagnosticsRow />
    </>
  );
}
