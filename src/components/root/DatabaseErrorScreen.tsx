import { hide as hideSplashScreen } from 'expo-splash-screen';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '../../contexts/i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen, ScreenScrollView } from '../ui/Screen';

export function DatabaseErrorScreen({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useI18n();
  useEffect(() => {
    hideSplashScreen();
  }, []);
  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={DatabaseZap}
          color="error"
          title={t('common.errors.databaseTitle')}
          message={t('common.errors.databaseMessage')}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
