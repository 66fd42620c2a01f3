import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';
import { openAssistant } from '../../stores/assistant';
import { GradientFill } from '../ui/GradientFill';
import { Touchable } from '../ui/Touchable';

const BUTTON_SIZE = 60;

/** Floats over the bottom right corner of a tab. */
export function AssistantButton(): ReactNode {
  const { t } = useI18n();
  const { colors, shadows } = useTheme();
  return (
    <View style={[styles.container, { boxShadow: shadows.floating }]}>
      <Touchable
        aria-label={t('assistant.open')}
        onPress={() => openAssistant()}
        style={styles.button}
      >
        <GradientFill gradient="button" borderRadius={BUTTON_SIZE / 2} />
        <View>
          <Mic size={26} color={colors.onGradient} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
