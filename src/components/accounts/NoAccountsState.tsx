import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import { useI18n } from '../../contexts/i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function NoAccountsState(): ReactNode {
  const { t } = useI18n();
  return (
    <EmptyState icon={Wallet} title={t('accounts.emptyTitle')} message={t('accounts.emptyMessage')}>
      <Button
        label={t('accounts.createFirst')}
        onPress={() => router.navigate('/account-editor')}
      />
    </EmptyState>
  );
}
