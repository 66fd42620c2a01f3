import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AssistantButton } from '../../src/components/assistant/AssistantButton';
import { BackupReminder } from '../../src/components/backup/BackupReminder';
import { EmptyLog } from '../../src/components/log/EmptyLog';
import { MonthSummary } from '../../src/components/log/MonthSummary';
import { TransactionList } from '../../src/components/transactions/TransactionList';
import { IconButton } from '../../src/components/ui/IconButton';
import { Screen } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { SPACING } from '../../src/constants/theme';
import { useI18n } from '../../src/contexts/i18n';
import { useToday } from '../../src/contexts/today';
import { getMonth, getMonthEnd, getMonthStart } from '../../src/domain/dates';
import { useTransactions } from '../../src/hooks/useTransactions';
import { useLogMonth } from '../../src/stores/log';

export default function LogScreen(): ReactNode {
  const { t, formatDate } = useI18n();
  const today = useToday();
  const month = useLogMonth((state) => state.month) ?? getMonth(today);
  const query = useTransactions({ startDate: getMonthStart(month), endDate: getMonthEnd(month) });
  return (
    <Screen>
      <ScreenHeader overline={formatDate(today, 'weekday')} title={t('common.tabs.log')}>
        <IconButton
          icon={Search}
          label={t('log.search.title')}
          onPress={() => router.navigate('/search')}
        />
        <IconButton
          icon={Plus}
          label={t('log.addEntry')}
          onPress={() => router.navigate('/transaction')}
        />
      </ScreenHeader>
      <TransactionList
        query={query}
        header={
          <View style={styles.header}>
            <MonthSummary month={month} />
            <BackupReminder />
          </View>
        }
        emptyState={<EmptyLog month={month} />}
      />
      <AssistantButton />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md } });
