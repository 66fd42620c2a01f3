import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

export function AppVersion(): ReactNode {
  const { t } = useI18n();
  return (
    <View style={styles.container}>
      <Logo size={32} />
      <Text variant="captionStrong">{t('common.appName')}</Text>
      <Text variant="caption" color="secondaryText">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.md },
});
