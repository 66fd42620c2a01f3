import Activity from 'lucide-react-native/icons/activity';
import type { ReactNode } from 'react';

import { useI18n } from '../../contexts/i18n';
import { updateSettings, useSettings } from '../../stores/settings';
import { SwitchRow } from '../ui/FieldRow';

export function DiagnosticsRow({ subtitle }: { subtitle?: string }): ReactNode {
  const { t } = useI18n();
  const isOn = useSettings((settings) => settings.isDiagnosticsEnabled);
  return (
    <SwitchRow
      icon={Activity}
      color="secondaryText"
      title={t('auth.diagnostics.title')}
      subtitle={subtitle}
      isOn={isOn}
      onChange={(isDiagnosticsEnabled) => updateSettings({ isDiagnosticsEnabled })}
    />
  );
}
