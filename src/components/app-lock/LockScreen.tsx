import { StatusBar } from 'expo-status-bar';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';
import { useBackButton } from '../../hooks/useBackButton';
import { Button } from '../ui/Button';
import { GradientFill } from '../ui/GradientFill';
import { Logo } from '../ui/Logo';
import { ScreenFooter } from '../ui/Screen';
import { Text } from '../ui/Text';

export function LockScreen({ onUnlock }: { onUnlock(): void }): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  // Otherwise the back button would act on the covered screen.
  useBackButton(true, BackHandler.exitApp);
  return (
    <View
      aria-modal
      role="dialog"
      aria-label={t('settings.appLock.lockedTitle')}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.brand }]}
    >
      <StatusBar style="light" />
      <GradientFill gradient="brand" />
      <View style={styles.content}>
        <Logo size={88} />
        <Text role="heading" variant="title" color="onGradient" align="center">
          {t('settings.appLock.lockedTitle')}
        </Text>
        <Text color="onGradient" align="center">
          {t('settings.appLock.lockedMessage')}
        </Text>
      </View>
      <ScreenFooter>
        <Button
          variant="onGradient"
          icon={LockOpen}
          label={t('settings.appLock.unlock')}
          onPress={onUnlock}
        />
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xxxl,
  },
});
