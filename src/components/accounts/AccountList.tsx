import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccountGroups } from './AccountGroups';
import { SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import type { ConvertedAccountBalance } from '../../domain/netWorth';
import { normalizeText } from '../../domain/text';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { SearchField } from '../ui/TextField';

/** The search box, the "Show archived" switch and the accounts that pass both. */
export function AccountList({ balances }: { balances: ConvertedAccountBalance[] }): ReactNode {
  const { t } = useI18n();
  const [searchText, setSearchText] = useState('');
  const [showsArchived, setShowsArchived] = useState(false);
  const query = normalizeText(searchText.trim());
  const matches = balances.filter(
    ({ account }) =>
      (showsArchived || account.status === 'active') && normalizeText(account.name).includes(query),
  );
  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label={t('accounts.search')}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
        <Chip
          label={t('accounts.showArchived')}
          tone={showsArchived ? 'selected' : 'neutral'}
          onPress={() => setShowsArchived(!showsArchived)}
        />
      </View>
      {matches.length > 0 ? (
        <AccountGroups balances={matches} />
      ) : (
        <EmptyState
          icon={SearchX}
          title={t('accounts.noMatchTitle')}
          message={t('accounts.noMatchMessage')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  search: { flexGrow: 1, flexBasis: 190 },
});
