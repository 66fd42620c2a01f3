import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { type ReactNode, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';
import { GradientFill } from '../ui/GradientFill';

/** A shorter press is a tap, which leaves the recording on until the next press. */
const MIN_HOLD_DURATION_MS = 400;
/** The button moves from under the finger when recording starts, and must keep the press. */
const PRESS_RETENTION_OFFSET = 1000;
const IDLE_SIZE = 50;
const RECORDING_SIZE = 76;

interface MicButtonProps {
  isRecording: boolean;
  isDisabled: boolean;
  onStart(): void;
  onStop(): void;
  onHeldChange(isHeld: boolean): void;
}

/** Hold to record. A tap, or a screen reader's activation, starts and stops instead. */
export function MicButton({
  isRecording,
  isDisabled,
  onStart,
  onStop,
  onHeldChange,
}: MicButtonProps): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const pressStartMs = useRef(0);
  const toggleRecording = isRecording ? onStop : onStart;
  const size = isRecording ? RECORDING_SIZE : IDLE_SIZE;
  const Icon = isDisabled ? MicOff : Mic;

  function handlePressIn(): void {
    pressStartMs.current = Date.now();
    onHeldChange(!isRecording);
    toggleRecording();
  }

  function handlePressOut(): void {
    if (Date.now() - pressStartMs.current >= MIN_HOLD_DURATION_MS) onStop();
    onHeldChange(false);
  }

  return (
    <Pressable
      role="button"
      aria-label={t(isRecording ? 'assistant.voice.finish' : 'assistant.voice.record')}
      disabled={isDisabled}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      accessibilityActions={isDisabled ? [] : [{ name: 'activate' }]}
      onAccessibilityAction={toggleRecording}
      style={[
        styles.target,
        isRecording && { padding: SPACING.md, backgroundColor: colors.primaryContainer },
      ]}
    >
      <View
        style={[
          styles.circle,
          { width: size, height: size, backgroundColor: colors.surfaceVariant },
        ]}
      >
        {!isDisabled && <GradientFill gradient="button" borderRadius={size / 2} />}
        <View>
          <Icon
            size={isRecording ? 32 : 22}
            color={isDisabled ? colors.secondaryText : colors.onGradient}
          />
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: RADIUS.pill },
  // Native touches stay with the view that they began on, so that view is the stable Pressable.
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
});
