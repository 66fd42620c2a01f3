import type { ReactNode } from 'react';

import { Screen } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { useI18n } from '../../src/contexts/i18n';

export default function SettingsScreen(): ReactNode {
  const { t } = useI18n();
  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.settings')} />
    </Screen>
  );
}
