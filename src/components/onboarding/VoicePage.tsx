import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OnboardingPage, useIsShortScreen } from './OnboardingPage';
import { getTint, RADIUS, SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';
import { useSpeechSetup } from '../../hooks/useSpeechSetup';
import { SpeechSetupBanner } from '../assistant/VoiceBanners';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { GradientFill } from '../ui/GradientFill';
import { Text } from '../ui/Text';

const MIC_SIZE = 96;

function VoiceIllustration(): ReactNode {
  const { t } = useI18n();
  const theme = useTheme();
  const { colors } = theme;
  const isShortScreen = useIsShortScreen();
  const ringStyle = [styles.ring, { backgroundColor: getTint(theme, 'primary') }];
  const mic = (
    <View style={styles.mic}>
      <GradientFill gradient="button" borderRadius={MIC_SIZE / 2} />
      <View>
        <Mic size={42} color={colors.onGradient} />
      </View>
    </View>
  );
  if (isShortScreen) return <View style={styles.illustration}>{mic}</View>;
  return (
    <View style={styles.illustration}>
      <View aria-hidden style={ringStyle}>
        <View style={ringStyle}>{mic}</View>
      </View>
      <View style={[styles.privacy, { backgroundColor: colors.surface }]}>
        <Lock size={16} color={colors.income} />
        <Text variant="captionStrong" style={styles.privacyText}>
          {t('assistant.voice.privacy')}
        </Text>
      </View>
    </View>
  );
}

export function VoicePage({ onNext }: { onNext(): void }): ReactNode {
  const { t } = useI18n();
  const setup = useSpeechSetup();
  const availability = setup.status?.availability;
  const notice =
    availability === 'ready' ? (
      <Banner icon={Check} tone="primary" message={t('onboarding.voice.ready')} />
    ) : (
      <SpeechSetupBanner setup={setup} />
    );
  return (
    <OnboardingPage name="voice" illustration={<VoiceIllustration />} accessory={notice}>
      {availability === 'permissionNeeded' ? (
        <>
          <Button
            label={t('onboarding.voice.allow')}
            onPress={() => void setup.requestPermission().finally(onNext)}
          />
          <Button variant="quiet" label={t('onboarding.voice.notNow')} onPress={onNext} />
        </>
      ) : (
        <Button label={t('onboarding.next')} isLoading={!availability} onPress={onNext} />
      )}
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', gap: SPACING.xl },
  ring: { padding: SPACING.xl, borderRadius: RADIUS.pill },
  mic: { width: MIC_SIZE, height: MIC_SIZE, alignItems: 'center', justifyContent: 'center' },
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  privacyText: { flexShrink: 1 },
});
