import Sparkle from 'lucide-react-native/icons/sparkle';
import type { ReactNode } from 'react';

import { useI18n } from '../../contexts/i18n';
import { SwitchRow } from '../ui/FieldRow';

export function OneOffRow(props: { isOn: boolean; onChange(isOn: boolean): void }): ReactNode {
  const { t } = useI18n();
  return (
    <SwitchRow
      {...props}
      icon={Sparkle}
      color="orange"
      title={t('editor.oneOff')}
      subtitle={t('editor.oneOffHint')}
    />
  );
}
