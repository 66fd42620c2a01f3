import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, RADIUS, SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';
import { ScreenFooter, ScreenScrollView } from '../ui/Screen';
import { Text } from '../ui/Text';

const PAGE_NAMES = ['intro', 'voice', 'sample'] as const;
export type PageName = (typeof PAGE_NAMES)[number];

const MIN_FULL_SIZE_HEIGHT = 720;

/** On a short screen the illustration shrinks, so that the page's text stays in view. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;
}

interface OnboardingPageProps {
  name: PageName;
  illustration: ReactNode;
  /** Shown under the page's message. */
  accessory?: ReactNode;
  /** The page's buttons. */
  children: ReactNode;
}

function PageDots({ currentName }: { currentName: PageName }): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const label = t('onboarding.progress', {
    number: PAGE_NAMES.indexOf(currentName) + 1,
    total: PAGE_NAMES.length,
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.dots}>
      {PAGE_NAMES.map((name) => (
        <View
          key={name}
          style={[
            styles.dot,
            { backgroundColor: colors.outline },
            name === currentName && { width: SPACING.xxl, backgroundColor: colors.primary },
          ]}
        />
      ))}
    </View>
  );
}

export function OnboardingPage({
  name,
  illustration,
  accessory,
  children,
}: OnboardingPageProps): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const isShortScreen = useIsShortScreen();
  return (
    <>
      <ScreenScrollView>
        <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)} style={styles.content}>
          <View
            style={[
              styles.illustration,
              !isShortScreen && styles.fullSize,
              { backgroundColor: colors.primaryContainer },
            ]}
          >
            {illustration}
          </View>
          <Text role="heading" variant="title" align="center">
            {t(`onboarding.${name}.title`)}
          </Text>
          <Text color="secondaryText" align="center" style={styles.message}>
            {t(`onboarding.${name}.message`)}
          </Text>
          {accessory}
        </Animated.View>
      </ScreenScrollView>
      <ScreenFooter>
        <PageDots currentName={name} />
        {children}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  illustration: {
    justifyContent: 'center',
    gap: 10,
    padding: SPACING.lg,
    borderRadius: RADIUS.summary,
  },
  fullSize: { minHeight: 300, marginBottom: SPACING.xl },
  message: { fontSize: 16, lineHeight: 24, paddingHorizontal: SPACING.sm },
  dots: { flexDirection: 'row', alignSelf: 'center', gap: 6, marginBottom: SPACING.sm },
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill },
});
