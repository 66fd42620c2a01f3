import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { PlanContent } from '../src/components/independence/PlanContent';
import { IconButton } from '../src/components/ui/IconButton';
import { QueryState } from '../src/components/ui/QueryState';
import { Screen } from '../src/components/ui/Screen';
import { ScreenHeader } from '../src/components/ui/ScreenHeader';
import { useI18n } from '../src/contexts/i18n';
import { useFiPlan } from '../src/hooks/useFiPlan';

export default function IndependenceScreen(): ReactNode {
  const { t } = useI18n();
  const { query, resolvedPlan } = useFiPlan();
  return (
    <Screen>
      <ScreenHeader
        overline={t('independence.overline')}
        title={t('independence.title')}
        hasBackButton
      >
        <IconButton
          icon={Info}
          label={t('independence.method.title')}
          onPress={() => router.push('/independence-method')}
        />
      </ScreenHeader>
      {resolvedPlan ? <PlanContent resolvedPlan={resolvedPlan} /> : <QueryState query={query} />}
    </Screen>
  );
}
