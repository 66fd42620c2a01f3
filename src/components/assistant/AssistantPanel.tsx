import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Composer } from './Composer';
import { PhraseResult } from './PhraseResult';
import { RecordingView } from './RecordingView';
import { SPACING } from '../../constants/theme';
import { useDrafts } from '../../hooks/useDrafts';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useRecording } from '../../hooks/useRecording';

/** The sheet's top gap, handle and padding, beyond the safe area. */
const SHEET_FRAME_HEIGHT = 64;

interface AssistantPanelProps {
  initialPhrase: string;
  onUnsavedInputChange(hasUnsavedInput: boolean): void;
}

/** Never outgrows the space above the keyboard: the result scrolls, and the composer stays put. */
export function AssistantPanel({
  initialPhrase,
  onUnsavedInputChange,
}: AssistantPanelProps): ReactNode {
  const insets = useSafeAreaInsets();
  const visibleHeight = useWindowDimensions().height - useKeyboardHeight();
  const maxHeight = visibleHeight - insets.top - insets.bottom - SHEET_FRAME_HEIGHT;
  const phraseDrafts = useDrafts(initialPhrase);
  const recording = useRecording(phraseDrafts.addSpokenText);

  const hasUnsavedInput =
    phraseDrafts.drafts.length > 0 || phraseDrafts.result.kind === 'refused' || recording.isActive;
  useEffect(() => onUnsavedInputChange(hasUnsavedInput), [hasUnsavedInput, onUnsavedInputChange]);

  return (
    <View style={[styles.panel, { maxHeight }]}>
      {recording.isActive ? (
        <RecordingView transcript={recording.transcript} levels={recording.levels} />
      ) : (
        <PhraseResult phraseDrafts={phraseDrafts} />
      )}
      <Composer
        phrase={phraseDrafts.phrase}
        onChangePhrase={phraseDrafts.setPhrase}
        recording={recording}
      />
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: SPACING.md } });
