import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DraftPreview } from './DraftPreview';
import { OnboardingPage } from './OnboardingPage';
import { RADIUS, SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';
import { useDrafts } from '../../hooks/useDrafts';
import { Button } from '../ui/Button';
import { GradientFill } from '../ui/GradientFill';
import { Text } from '../ui/Text';

export function IntroPage({ onNext }: { onNext(): void }): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const { phrase, drafts } = useDrafts(t('assistant.examples.twoItems'));
  const illustration = (
    <>
      <View style={[styles.bubble, { backgroundColor: colors.brand }]}>
        <GradientFill gradient="button" />
        <View style={styles.bubbleContent}>
          <AudioLines size={20} color={colors.onGradient} />
          <Text variant="button" color="onGradient" style={styles.phrase}>
            {phrase}
          </Text>
        </View>
      </View>
      <DraftPreview drafts={drafts} />
    </>
  );
  return (
    <OnboardingPage name="intro" illustration={illustration}>
      <Button label={t('onboarding.next')} onPress={onNext} />
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: RADIUS.summary,
    borderBottomRightRadius: 6,
  },
  bubbleContent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  phrase: { flexShrink: 1 },
});
