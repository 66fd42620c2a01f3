import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AccountList } from '../../src/components/accounts/AccountList';
import { NoAccountsState } from '../../src/components/accounts/NoAccountsState';
import { AssistantButton } from '../../src/components/assistant/AssistantButton';
import { Button } from '../../src/components/ui/Button';
import { IconButton } from '../../src/components/ui/IconButton';
import { QueryState } from '../../src/components/ui/QueryState';
import {
  FLOATING_BUTTON_CLEARANCE,
  Screen,
  ScreenScrollView,
} from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { useI18n } from '../../src/contexts/i18n';
import { useReferenceData } from '../../src/contexts/referenceData';
import { useIsNarrow } from '../../src/hooks/useIsNarrow';
import { useNetWorth } from '../../src/hooks/useNetWorth';

export default function AccountsScreen(): ReactNode {
  const { t } = useI18n();
  const { accounts, activeAccounts } = useReferenceData();
  const query = useNetWorth();
  const isNarrow = useIsNarrow();
  const addButtonProps = {
    icon: Plus,
    label: t('accounts.addAccount'),
    onPress: () => router.navigate('/account-editor'),
  };

  function renderContent(): ReactNode {
    if (accounts.length === 0) return <NoAccountsState />;
    return query.data ? (
      <AccountList balances={query.data.accounts} />
    ) : (
      <QueryState query={query} />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        overline={t('accounts.accountCount', { count: activeAccounts.length })}
        title={t('common.tabs.accounts')}
      >
        {isNarrow ? (
          <IconButton {...addButtonProps} />
        ) : (
          <Button variant="pill" {...addButtonProps} />
        )}
      </ScreenHeader>
      <ScreenScrollView contentContainerStyle={styles.content}>{renderContent()}</ScreenScrollView>
      <AssistantButton />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: FLOATING_BUTTON_CLEARANCE } });
