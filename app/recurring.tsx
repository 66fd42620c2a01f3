import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import { RuleList } from '../src/components/recurring/RuleList';
import { Button } from '../src/components/ui/Button';
import { EmptyState } from '../src/components/ui/EmptyState';
import { IconButton } from '../src/components/ui/IconButton';
import { QueryState } from '../src/components/ui/QueryState';
import { Screen, ScreenScrollView } from '../src/components/ui/Screen';
import { ScreenHeader } from '../src/components/ui/ScreenHeader';
import { useI18n } from '../src/contexts/i18n';
import { useRecurringRules } from '../src/hooks/useRecurringRules';

function openNewRule(): void {
  router.navigate('/recurring-editor');
}

export default function RecurringScreen(): ReactNode {
  const { t } = useI18n();
  const query = useRecurringRules();
  const hasRules = !!query.data?.length;
  return (
    <Screen>
      <ScreenHeader hasBackButton overline={t('common.tabs.settings')} title={t('recurring.title')}>
        {hasRules && <IconButton icon={Plus} label={t('recurring.add')} onPress={openNewRule} />}
      </ScreenHeader>
      <ScreenScrollView>
        {query.data ? <RuleList overviews={query.data} /> : <QueryState query={query} />}
        {query.data && !hasRules && (
          <EmptyState
            icon={Repeat}
            title={t('recurring.emptyTitle')}
            message={t('recurring.emptyMessage')}
          >
            <Button icon={Plus} label={t('recurring.add')} onPress={openNewRule} />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
