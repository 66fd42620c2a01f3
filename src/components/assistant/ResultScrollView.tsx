import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';

/** The part of the panel that gives way when space is short. */
export function ResultScrollView(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      {...props}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { gap: 10, paddingHorizontal: SPACING.lg },
});
