import { router } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandScreen } from '../../src/components/ui/BrandScreen';
import { Button } from '../../src/components/ui/Button';
import { IconBadge } from '../../src/components/ui/IconBadge';
import { ListRow } from '../../src/components/ui/ListRow';
import { Logo } from '../../src/components/ui/Logo';
import { Text } from '../../src/components/ui/Text';
import { SPACING } from '../../src/constants/theme';
import { useI18n } from '../../src/contexts/i18n';
import { updateSettings } from '../../src/stores/settings';

const BENEFITS = [
  { name: 'log', icon: Mic, color: 'primary' },
  { name: 'netWorth', icon: TrendingUp, color: 'income' },
  { name: 'privacy', icon: ShieldCheck, color: 'blue' },
] as const;

function continueAsGuest(): void {
  updateSettings({ isWelcomeDone: true });
  router.replace('/');
}

export default function WelcomeScreen(): ReactNode {
  const { t } = useI18n();
  const header = (
    <View style={styles.header}>
      <Logo size={104} />
      <Text role="heading" variant="amount" color="onGradient">
        {t('common.appName')}
      </Text>
      <Text color="onGradient" align="center" style={styles.tagline}>
        {t('onboarding.welcome.tagline')}
      </Text>
    </View>
  );
  return (
    <BrandScreen header={header} growingPart="header">
      <View style={styles.benefits}>
        {BENEFITS.map(({ name, icon, color }) => (
          <ListRow
            key={name}
            leading={<IconBadge icon={icon} color={color} />}
            title={t(`onboarding.welcome.${name}Title`)}
            subtitle={t(`onboarding.welcome.${name}Message`)}
          />
        ))}
      </View>
      <View style={styles.buttons}>
        <Button label={t('onboarding.welcome.continueAsGuest')} onPress={continueAsGuest} />
        <Button
          variant="secondary"
          label={t('onboarding.welcome.signIn')}
          onPress={() => router.push('/sign-in')}
        />
      </View>
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.xxl },
  tagline: { fontSize: 17, lineHeight: 24 },
  benefits: { marginHorizontal: -SPACING.lg, marginTop: -SPACING.sm },
  buttons: { gap: 10 },
});
