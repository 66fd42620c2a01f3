import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import { useI18n } from '../../contexts/i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen, ScreenScrollView } from '../ui/Screen';
import { EditorHeader } from '../ui/ScreenHeader';

export function NoAccountScreen({ title }: { title: string }): ReactNode {
  const { t } = useI18n();
  return (
    <Screen>
      <EditorHeader title={title} />
      <ScreenScrollView>
        <EmptyState
          icon={Wallet}
          title={t('editor.noAccountTitle')}
          message={t('editor.noAccountMessage')}
        >
          <Button
            label={t('accounts.addAccount')}
            onPress={() => router.navigate('/account-editor')}
          />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
