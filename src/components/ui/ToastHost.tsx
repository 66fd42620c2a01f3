import { useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';
import { UNDO_TIMEOUT_MS } from '../../constants/limits';
import { RADIUS, SPACING, TAB_BAR_HEIGHT, TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../contexts/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useOpenSheets } from '../../stores/sheets';
import { hideToast, useToast } from '../../stores/toast';

/** Clears the tab bar and the floating button. */
const TAB_CLEARANCE = TAB_BAR_HEIGHT + 76;

/** Draws the toast that showToast requested, for the length of the undo window, clear of buttons. */
export function ToastHost(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnTab = useSegments()[0] === '(tabs)';
  const { toast, sequenceNumber, footerHeight } = useToast();
  const isSheetOpen = useOpenSheets(({ ids }) => ids.length > 0);
  const keyboardHeight = useKeyboardHeight();
  // On Android, Snackbar is a live region.
  useAnnouncement(Platform.OS === 'ios' ? toast?.message : undefined);
  if (!toast) return null;
  const paddingBottom = Math.max(
    keyboardHeight + footerHeight,
    insets.bottom + Math.max(keyboardHeight, isOnTab ? TAB_CLEARANCE : SPACING.sm),
  );
  return (
    <Snackbar
      key={sequenceNumber}
      visible
      duration={UNDO_TIMEOUT_MS}
      onDismiss={hideToast}
      action={
        toast.action && {
          ...toast.action,
          textColor: colors.toastAction,
          labelStyle: TYPOGRAPHY.row,
          contentStyle: styles.action,
        }
      }
      wrapperStyle={isSheetOpen ? { top: insets.top } : { paddingBottom }}
      style={[styles.toast, { backgroundColor: colors.toast }]}
    >
      <Text color="onGradient">{toast.message}</Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  toast: { marginHorizontal: SPACING.lg, borderRadius: RADIUS.control },
  action: { minHeight: 44 },
});
