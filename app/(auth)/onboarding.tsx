import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IntroPage } from '../../src/components/onboarding/IntroPage';
import type { PageName } from '../../src/components/onboarding/OnboardingPage';
import { SamplePage } from '../../src/components/onboarding/SamplePage';
import { VoicePage } from '../../src/components/onboarding/VoicePage';
import { Button } from '../../src/components/ui/Button';
import { IconButton } from '../../src/components/ui/IconButton';
import { Screen } from '../../src/components/ui/Screen';
import { SPACING } from '../../src/constants/theme';
import { useI18n } from '../../src/contexts/i18n';
import { useBackButton } from '../../src/hooks/useBackButton';
import { updateSettings } from '../../src/stores/settings';

function finishOnboarding(): void {
  updateSettings({ isOnboardingDone: true });
  router.replace('/');
}

export default function OnboardingScreen(): ReactNode {
  const { t } = useI18n();
  const [pageName, setPageName] = useState<PageName>('intro');
  const canGoBack = pageName !== 'intro';
  const goBack = (): void => setPageName(pageName === 'sample' ? 'voice' : 'intro');
  useBackButton(canGoBack, goBack);
  return (
    <Screen>
      <View style={styles.header}>
        {canGoBack && (
          <IconButton
            variant="plain"
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={goBack}
          />
        )}
        <Button
          variant="link"
          label={t('onboarding.skip')}
          onPress={finishOnboarding}
          style={styles.skipButton}
        />
      </View>
      {pageName === 'intro' && <IntroPage onNext={() => setPageName('voice')} />}
      {pageName === 'voice' && <VoicePage onNext={() => setPageName('sample')} />}
      {pageName === 'sample' && <SamplePage onFinish={finishOnboarding} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  skipButton: { marginLeft: 'auto' },
});
