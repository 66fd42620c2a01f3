import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';

import { NetWorthOverview } from '../../src/components/net-worth/NetWorthOverview';
import { Button } from '../../src/components/ui/Button';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { IconButton } from '../../src/components/ui/IconButton';
import { Screen, ScreenScrollView } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { useI18n } from '../../src/contexts/i18n';
import { useReferenceData } from '../../src/contexts/referenceData';
import { updateSettings, useSettings } from '../../src/stores/settings';

export default function NetWorthScreen(): ReactNode {
  const { t } = useI18n();
  const { accounts, baseCurrency } = useReferenceData();
  const areAmountsHidden = useSettings((settings) => settings.areAmountsHidden);
  return (
    <Screen>
      <ScreenHeader
        overline={t('netWorth.overline', { currency: baseCurrency })}
        title={t('common.tabs.netWorth')}
      >
        <IconButton
          icon={areAmountsHidden ? EyeOff : Eye}
          label={t(areAmountsHidden ? 'netWorth.showAmounts' : 'netWorth.hideAmounts')}
          onPress={() => updateSettings({ areAmountsHidden: !areAmountsHidden })}
        />
      </ScreenHeader>
      <ScreenScrollView>
        {accounts.length > 0 ? (
          <NetWorthOverview />
        ) : (
          <EmptyState
            icon={TrendingUp}
            title={t('netWorth.empty.title')}
            message={t('netWorth.empty.message')}
          >
            <Button
              icon={Plus}
              label={t('accounts.addAccount')}
              onPress={() => router.push('/account-editor')}
            />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
