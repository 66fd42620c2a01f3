import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccountActions } from './AccountActions';
import { AccountSummary } from './AccountSummary';
import { ValuationSection } from './ValuationSection';
import { SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import type { AccountBalance } from '../../domain/netWorth';
import { useTransactions } from '../../hooks/useTransactions';
import { TransactionList } from '../transactions/TransactionList';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { joinCaptions } from '../ui/joinCaptions';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function AccountDetail(props: AccountBalance): ReactNode {
  const { t } = useI18n();
  const { id, name, kind, currency, status } = props.account;
  const query = useTransactions({ accountId: id });
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        overline={joinCaptions(t(`common.accountKinds.${kind}`), currency)}
        title={name}
      >
        <IconButton
          icon={Pencil}
          label={t('accounts.detail.editAccount')}
          onPress={() => router.navigate({ pathname: '/account-editor', params: { id } })}
        />
      </ScreenHeader>
      <TransactionList
        query={query}
        viewedAccountId={id}
        header={
          <View style={styles.header}>
            {status === 'archived' && (
              <Banner icon={Archive} message={t('accounts.detail.archivedNotice')} />
            )}
            <AccountSummary {...props} />
            <AccountActions {...props} />
            <ValuationSection accountId={id} />
          </View>
        }
        emptyState={
          <EmptyState icon={ReceiptText} title={t('accounts.detail.emptyTitle')}>
            {status === 'active' && (
              <Button
                variant="secondary"
                label={t('log.addEntry')}
                onPress={() =>
                  router.navigate({ pathname: '/transaction', params: { accountId: id } })
                }
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md } });
