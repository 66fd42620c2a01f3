import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';

interface QueryStateProps {
  query: { isError: boolean; refetch(): unknown };
}

/** What stands in for a query's content until it has data: a spinner, or its error with a retry. */
export function QueryState({ query }: QueryStateProps): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  if (!query.isError) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return (
    <EmptyState
      icon={TriangleAlert}
      color="error"
      title={t('common.errors.loadFailedTitle')}
      message={t('common.errors.loadFailedMessage')}
    >
      <Button variant="secondary" label={t('common.retry')} onPress={() => query.refetch()} />
    </EmptyState>
  );
}

/** A pushed screen whose record is loading or failed to load. */
export function QueryStateScreen({ query }: QueryStateProps): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="" hasBackButton />
      <QueryState query={query} />
    </Screen>
  );
}

/** A pushed screen whose record does not exist, for example after a delete on another phone. */
export function NotFoundScreen(): ReactNode {
  const { t } = useI18n();
  return (
    <Screen>
      <ScreenHeader title={t('common.appName')} hasBackButton />
      <EmptyState
        icon={SearchX}
        title={t('common.errors.notFoundTitle')}
        message={t('common.errors.notFoundMessage')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { paddingVertical: 64 } });
