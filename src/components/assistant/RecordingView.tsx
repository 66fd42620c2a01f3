import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Waveform } from './Waveform';
import { MAX_RECORDING_DURATION_MS } from '../../constants/limits';
import { RADIUS, SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';
import type { Recording } from '../../hooks/useRecording';
import { formatTimer } from '../ui/formatTimer';
import { Text } from '../ui/Text';

const MAX_SECOND_COUNT = MAX_RECORDING_DURATION_MS / 1000;
const TRANSCRIPT_LINE_HEIGHT = 32;

function ElapsedTime(): ReactNode {
  const [secondCount, setSecondCount] = useState(0);
  useEffect(() => {
    const intervalId = setInterval(() => setSecondCount((count) => count + 1), 1000);
    return () => clearInterval(intervalId);
  }, []);
  return (
    <Text color="secondaryText" style={styles.time}>
      {formatTimer(Math.min(secondCount, MAX_SECOND_COUNT))} / {formatTimer(MAX_SECOND_COUNT)}
    </Text>
  );
}

/** The timer, the live transcript and the waveform. */
export function RecordingView({
  transcript: { finalText, interimText },
  levels,
}: Pick<Recording, 'transcript' | 'levels'>): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <>
      <View style={styles.header}>
        <View style={[styles.dot, { backgroundColor: colors.error }]} />
        <Text role="heading" variant="row" style={styles.heading}>
          {t('assistant.voice.listening')}
        </Text>
        <ElapsedTime />
      </View>
      <ScrollView
        ref={scrollViewRef}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd()}
        style={styles.transcript}
      >
        <Text variant="title" style={styles.words}>
          {finalText !== '' && `${finalText} `}
          <Text variant="title" color="secondaryText">
            {interimText}
          </Text>
        </Text>
      </ScrollView>
      <Waveform levels={levels} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
  heading: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
  // A fixed height keeps the sheet still under the finger as words arrive.
  transcript: { flexGrow: 0, height: TRANSCRIPT_LINE_HEIGHT * 3 },
  words: { lineHeight: TRANSCRIPT_LINE_HEIGHT },
});
