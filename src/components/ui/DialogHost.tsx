import { type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { ANIMATION_DURATION_MS, SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';
import { closeDialog, useDialog } from '../../stores/dialog';

function cancelDialog(): void {
  closeDialog(null);
}

/** Draws the dialog that showDialog requested. */
export function DialogHost(): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dialog = useDialog((state) => state.dialog);
  useAnnouncement(dialog?.title);
  useBackButton(dialog !== null, cancelDialog);
  useEffect(() => {
    if (dialog) Keyboard.dismiss();
  }, [dialog]);

  if (!dialog) return null;
  return (
    <Animated.View
      entering={FadeIn.duration(ANIMATION_DURATION_MS / 2)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    >
      <ScrollView
        contentContainerStyle={[styles.content, { paddingVertical: insets.top + SPACING.lg }]}
      >
        <View
          collapsable={false}
          role="alertdialog"
          aria-modal
          aria-label={dialog.title}
          onAccessibilityEscape={cancelDialog}
          style={[styles.dialog, { backgroundColor: colors.surface }]}
        >
          <View style={styles.texts}>
            <IconBadge icon={dialog.icon} color={dialog.color} size={60} />
            <Text role="heading" variant="heading" align="center">
              {dialog.title}
            </Text>
            <Text color="secondaryText" align="center">
              {dialog.message}
            </Text>
          </View>
          {dialog.actions.map(({ id, label, variant }) => (
            <Button key={id} label={label} variant={variant} onPress={() => closeDialog(id)} />
          ))}
          <Button
            variant="quiet"
            label={dialog.cancelLabel ?? t('common.cancel')}
            onPress={cancelDialog}
          />
        </View>
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.xxl },
  dialog: { gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.md, borderRadius: 28 },
  texts: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.sm },
});
