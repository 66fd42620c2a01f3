import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayHeader } from './DayHeader';
import { TransactionRow } from './TransactionRow';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/theme';
import { type DayGroupItem, groupByDay } from '../../domain/dayGroups';
import type { TransactionSummary } from '../../domain/records';
import { QueryState } from '../ui/QueryState';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/Screen';

interface CardRowProps {
  transaction: TransactionSummary;
  isFirst: boolean;
  isLast: boolean;
  viewedAccountId?: string;
}

/** One slice of a day's card. Memoized, so that loading a page renders only the new rows. */
const CardRow = memo(function CardRow({ isFirst, isLast, ...rowProps }: CardRowProps) {
  const { colors, shadows } = useTheme();
  const params = { id: rowProps.transaction.id };
  return (
    <View
      style={[
        { backgroundColor: colors.surface },
        isFirst && styles.firstRow,
        isLast && [styles.lastRow, { boxShadow: shadows.cardEdge }],
      ]}
    >
      <TransactionRow
        {...rowProps}
        onPress={() => router.navigate({ pathname: '/transaction', params })}
      />
    </View>
  );
});

interface TransactionListProps {
  query: UseInfiniteQueryResult<TransactionSummary[]>;
  header: ReactElement | null;
  emptyState: ReactElement;
  viewedAccountId?: string;
}

const POSITION_OPTIONS = { disabled: true };

/** Transactions in day groups, loaded page by page as the user scrolls. */
export function TransactionList({
  query,
  header,
  emptyState,
  viewedAccountId,
}: TransactionListProps): ReactNode {
  const { data: transactions, hasNextPage } = query;
  const items = useMemo(() => groupByDay(transactions ?? []), [transactions]);
  const partlyLoadedDate = hasNextPage ? transactions?.at(-1)?.date : undefined;

  function renderItem({ item }: { item: DayGroupItem }): ReactElement {
    if (item.kind === 'transaction') {
      const { transaction, isFirst, isLast } = item;
      return <CardRow {...{ transaction, isFirst, isLast, viewedAccountId }} />;
    }
    const hasTotal = !viewedAccountId && item.date !== partlyLoadedDate;
    return <DayHeader date={item.date} transactions={hasTotal ? item.transactions : null} />;
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (item.kind === 'day' ? item.date : item.transaction.id)}
      getItemType={(item) => item.kind}
      ListHeaderComponent={header}
      ListEmptyComponent={transactions ? emptyState : <QueryState query={query} />}
      onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={2}
      // Holding the first visible row in place would push a newly saved one out of view.
      maintainVisibleContentPosition={POSITION_OPTIONS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  firstRow: {
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    overflow: 'hidden',
  },
  lastRow: {
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    overflow: 'hidden',
  },
});
