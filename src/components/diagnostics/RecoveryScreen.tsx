import { hide as hideSplashScreen } from 'expo-splash-screen';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen, ScreenScrollView } from '../ui/Screen';

export function RecoveryScreen({ onRestart }: { onRestart(): void }): ReactNode {
  const { t } = useI18n();
  useEffect(() => {
    hideSplashScreen();
  }, []);
  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={LifeBuoy}
          title={t('auth.recovery.title')}
          message={t('auth.recovery.message')}
        >
          <Button label={t('common.retry')} onPress={onRestart} style={styles.button} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  button: { alignSelf: 'stretch', marginTop: SPACING.md },
});
