import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchFilters } from '../src/components/log/SearchFilters';
import { SearchResults } from '../src/components/log/SearchResults';
import { EmptyState } from '../src/components/ui/EmptyState';
import { Screen, ScreenScrollView } from '../src/components/ui/Screen';
import { ScreenHeader } from '../src/components/ui/ScreenHeader';
import { SearchField } from '../src/components/ui/TextField';
import { SPACING } from '../src/constants/theme';
import { useI18n } from '../src/contexts/i18n';
import type { TransactionFilter } from '../src/db/transactionFilter';
import { useDebouncedValue } from '../src/hooks/useDebouncedValue';

const SEARCH_DELAY_MS = 150;

export default function SearchScreen(): ReactNode {
  const { t } = useI18n();
  const [text, setText] = useState('');
  const [chipFilter, setChipFilter] = useState<TransactionFilter>({});
  const filter = { ...chipFilter, searchText: useDebouncedValue(text.trim(), SEARCH_DELAY_MS) };
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        overline={t('log.search.overline')}
        title={t('log.search.title')}
      />
      <View style={styles.controls}>
        <SearchField autoFocus label={t('log.search.field')} value={text} onChangeText={setText} />
        <SearchFilters
          filter={chipFilter}
          onChange={(changes) => setChipFilter({ ...chipFilter, ...changes })}
        />
      </View>
      {Object.values(filter).some(Boolean) ? (
        <SearchResults filter={filter} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon={Search}
            title={t('log.search.startTitle')}
            message={t('log.search.startMessage')}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
