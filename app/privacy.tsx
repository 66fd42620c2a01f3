import type { ReactNode } from 'react';

import { PrivacyStatement } from '../src/components/settings/PrivacyStatement';
import { Screen, ScreenScrollView } from '../src/components/ui/Screen';
import { ScreenHeader } from '../src/components/ui/ScreenHeader';
import { useI18n } from '../src/contexts/i18n';

export default function PrivacyScreen(): ReactNode {
  const { t } = useI18n();
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        overline={t('settings.sections.privacy')}
        title={t('settings.privacy.title')}
      />
      <ScreenScrollView tabIndex={0}>
        <PrivacyStatement />
      </ScreenScrollView>
    </Screen>
  );
}
