import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { useI18n } from '../../contexts/i18n';
import { updateSettings, useSettings } from '../../stores/settings';
import { AppLockRow } from '../app-lock/AppLockRow';
import { FieldRow, SwitchRow } from '../ui/FieldRow';
import { Section } from '../ui/Section';

export function PrivacySection(): ReactNode {
  const { t } = useI18n();
  const areAmountsHidden = useSettings((settings) => settings.areAmountsHidden);
  return (
    <Section title={t('settings.sections.privacy')}>
      <AppLockRow />
      <SwitchRow
        icon={EyeOff}
        color="blue"
        title={t('settings.hideAmounts')}
        isOn={areAmountsHidden}
        onChange={(isOn) => updateSettings({ areAmountsHidden: isOn })}
      />
      <FieldRow
        icon={ShieldCheck}
        color="income"
        title={t('settings.privacy.title')}
        onPress={() => router.navigate('/privacy')}
      />
    </Section>
  );
}
