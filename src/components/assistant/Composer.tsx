import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MicButton } from './MicButton';
import { RecordingNoticeBanner, SpeechSetupBanner } from './VoiceBanners';
import { SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';
import type { Recording } from '../../hooks/useRecording';
import { useSpeechSetup } from '../../hooks/useSpeechSetup';
import { playKeyHaptic } from '../../services/haptics';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface ComposerProps {
  phrase: string;
  onChangePhrase(phrase: string): void;
  recording: Recording;
}

function RecordingCaption({ isHeld }: { isHeld: boolean }): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  return (
    <View style={styles.caption}>
      <Text variant="row" align="center">
        {t(isHeld ? 'assistant.voice.releaseToFinish' : 'assistant.voice.tapToFinish')}
      </Text>
      <View style={styles.privacy}>
        <Lock size={13} color={colors.secondaryText} />
        <Text variant="caption" color="secondaryText" style={styles.privacyText}>
          {t('assistant.voice.privacy')}
        </Text>
      </View>
    </View>
  );
}

/** The text field and the mic. The mic stays mounted while it records, so that it keeps the touch. */
export function Composer({ phrase, onChangePhrase, recording }: ComposerProps): ReactNode {
  const { t } = useI18n();
  const setup = useSpeechSetup();
  const [isHeld, setIsHeld] = useState(false);
  const [isAutoFocused, setIsAutoFocused] = useState(phrase === '');
  const availability = setup.status?.availability ?? 'ready';
  const isVoiceOff = availability !== 'ready' && availability !== 'permissionNeeded';

  function startRecording(): void {
    if (availability === 'permissionNeeded') return void setup.requestPermission();
    if (!setup.status) return;
    // iOS recreates the hidden field after the recording, and would focus it again.
    setIsAutoFocused(false);
    Keyboard.dismiss();
    playKeyHaptic();
    recording.start(setup.status.languageTag);
  }

  return (
    <>
      {!isVoiceOff && recording.notice && <RecordingNoticeBanner notice={recording.notice} />}
      {phrase === '' && <SpeechSetupBanner setup={setup} />}
      <View style={styles.row}>
        <TextField
          label={t('assistant.phraseLabel')}
          isLabelHidden
          placeholder={t('assistant.placeholder', { example: t('assistant.examples.expense') })}
          value={phrase}
          onChangeText={(text) => {
            recording.clearNotice();
            onChangePhrase(text);
          }}
          autoFocus={isAutoFocused}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          style={recording.isActive ? styles.hidden : styles.field}
        />
        <MicButton
          isRecording={recording.isActive}
          isDisabled={isVoiceOff}
          onStart={startRecording}
          onStop={recording.stop}
          onHeldChange={setIsHeld}
        />
      </View>
      {recording.isActive && <RecordingCaption isHeld={isHeld} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  field: { flex: 1 },
  hidden: { display: 'none' },
  caption: { alignItems: 'center', gap: SPACING.xs },
  privacy: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  privacyText: { flexShrink: 1 },
});
