import { LinearGradient } from 'expo-linear-gradient';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/theme';
import { useToast } from '../../stores/toast';

/** The bottom padding that lets a list scroll clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

/** The background, the top inset and keyboard avoidance. Holds a header, content and a footer. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const { colors, gradients } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <LinearGradient colors={gradients.background} style={StyleSheet.absoluteFill} />
      {/* Android draws edge to edge, so its window does not resize for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** Scrolling content with the screen margin and a gap between its children. */
export function ScreenScrollView({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + SPACING.xxl },
        contentContainerStyle,
      ]}
    />
  );
}

/** Buttons pinned under the content, clear of the home bar. */
export function ScreenFooter({ style, ...props }: ViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, SPACING.lg);
  const [footerHeight, setFooterHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      useToast.setState({ footerHeight });
      return () => useToast.setState({ footerHeight: 0 });
    }, [footerHeight]),
  );
  return (
    <View
      {...props}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom }, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
