import type { ReactNode } from 'react';

import { DeleteAllDataRow } from '../../src/components/auth/DeleteAllDataRow';
import { ProfileCard } from '../../src/components/auth/ProfileCard';
import { SignOutRow } from '../../src/components/auth/SignOutRow';
import { AppVersion } from '../../src/components/settings/AppVersion';
import { DataSection } from '../../src/components/settings/DataSection';
import { GeneralSection } from '../../src/components/settings/GeneralSection';
import { PrivacySection } from '../../src/components/settings/PrivacySection';
import { Card } from '../../src/components/ui/Card';
import { Screen, ScreenScrollView } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { useI18n } from '../../src/contexts/i18n';

export default function SettingsScreen(): ReactNode {
  const { t } = useI18n();
  return (
    <Screen>
      <ScreenHeader overline={t('settings.overline')} title={t('common.tabs.settings')} />
      <ScreenScrollView>
        <ProfileCard />
        <GeneralSection />
        <DataSection />
        <PrivacySection />
        <Card>
          <SignOutRow />
          <DeleteAllDataRow />
        </Card>
        <AppVersion />
      </ScreenScrollView>
    </Screen>
  );
}
