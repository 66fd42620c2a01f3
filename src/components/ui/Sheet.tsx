import BottomSheet, {
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useId, useRef, useState } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';
import { ANIMATION_DURATION_MS, RADIUS, SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';
import { useBackButton } from '../../hooks/useBackButton';
import { registerOpenSheet, useOpenSheets } from '../../stores/sheets';

export interface SheetProps {
  isOpen: boolean;
  /** Called on a swipe down, a tap outside and the back button. The owner then clears isOpen. */
  onClose(): void;
  title: string;
  /** Leaves the title to screen readers, for content that draws its own. */
  isTitleHidden?: boolean;
  /** Turn off when onClose may decline, for example to ask about unsaved input. */
  canSwipeToClose?: boolean;
  /** Turn off for content that scrolls itself or tracks a press; only the handle then drags. */
  isScrollable?: boolean;
  /** A fixed height such as `85%`. By default the sheet fits its content. */
  height?: string;
  /** Mounted only while the sheet is on screen. State for a text field belongs inside them. */
  children: ReactNode;
}

/** Only a vertical drag moves the sheet, which leaves a horizontal one to a slider inside it. */
const DRAG_THRESHOLDS: [number, number] = [-8, 8];
const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

/** Only dims the screen; the Pressable under it takes the tap, so that the owner can decline. */
function Backdrop({ animatedIndex }: BottomSheetBackdropProps): ReactNode {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(animatedIndex.get() + 1, 1) }));
  return (
    <Animated.View
      pointerEvents="none"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fadeStyle]}
    />
  );
}

function Handle(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.handleArea}>
      <View style={[styles.handle, { backgroundColor: colors.outline }]} />
    </View>
  );
}

function MountedSheet({
  isOpen,
  onClose,
  title,
  isTitleHidden = false,
  canSwipeToClose = true,
  isScrollable = true,
  height,
  children,
}: SheetProps): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const isClosing = useRef(false);
  const id = useId();
  const isTopmost = useOpenSheets(({ ids }) => ids.at(-1) === id);
  useBackButton(isOpen, onClose);

  useEffect(() => {
    if (!isOpen) return;
    const unregister = registerOpenSheet(id);
    const sheet = sheetRef.current;
    isClosing.current = false;
    return () => {
      isClosing.current = true;
      unregister();
      sheet?.close();
    };
  }, [id, isOpen]);

  const contentStyle = [styles.content, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }];
  const content = (
    <>
      {!isTitleHidden && (
        <Text role="heading" variant="heading">
          {title}
        </Text>
      )}
      {children}
    </>
  );
  return (
    <View
      collapsable={false}
      role="dialog"
      aria-label={title}
      aria-modal={isTopmost}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.untouchable]}
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        snapPoints={height ? [height] : undefined}
        enableDynamicSizing={!height}
        enablePanDownToClose={canSwipeToClose}
        enableContentPanningGesture={isScrollable}
        activeOffsetY={DRAG_THRESHOLDS}
        failOffsetX={DRAG_THRESHOLDS}
        topInset={insets.top + SPACING.md}
        keyboardBlurBehavior="restore"
        animationConfigs={ANIMATION_CONFIG}
        // Reports only a swipe: after the owner's own close, it could close the next sheet.
        onClose={() => isClosing.current || onClose()}
        backdropComponent={Backdrop}
        handleComponent={Handle}
        backgroundComponent={null}
        style={[styles.sheet, { backgroundColor: colors.surface }]}
      >
        {isScrollable ? (
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={contentStyle}
          >
            {content}
          </BottomSheetScrollView>
        ) : (
          <BottomSheetView style={contentStyle}>{content}</BottomSheetView>
        )}
      </BottomSheet>
    </View>
  );
}

/** A bottom sheet above the screen and above any sheet that is already open. */
export function Sheet(props: SheetProps): ReactNode {
  const { isOpen } = props;
  // isMounted outlasts isOpen by the closing animation; openCount gives each opening fresh content.
  const [state, setState] = useState({ isOpen, isMounted: isOpen, openCount: 0 });
  if (state.isOpen !== isOpen) {
    setState({ isOpen, isMounted: true, openCount: state.openCount + Number(isOpen) });
  }

  useEffect(() => {
    if (!state.isMounted) return;
    Keyboard.dismiss();
    if (isOpen) return;
    const unmountSheet = (): void => setState((current) => ({ ...current, isMounted: false }));
    const timeoutId = setTimeout(unmountSheet, ANIMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isOpen, state.isMounted]);

  if (!state.isMounted) return null;
  return (
    <Portal key={state.openCount}>
      <MountedSheet {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  sheet: { borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  handleArea: { alignItems: 'center', paddingVertical: 10 },
  handle: { width: 40, height: 5, borderRadius: RADIUS.pill },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
