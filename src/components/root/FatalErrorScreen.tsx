import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ComponentProps, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '../../contexts/i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen, ScreenScrollView } from '../ui/Screen';

interface FatalErrorScreenProps extends Omit<ComponentProps<typeof EmptyState>, 'children'> {
  onRetry(): void;
}

/** Replaces every screen, and the splash screen if the error came first. */
export function FatalErrorScreen({ onRetry, ...props }: FatalErrorScreenProps): ReactNode {
  const { t } = useI18n();
  useEffect(() => {
    hideSplashScreen();
  }, []);
  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <EmptyState {...props}>
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
