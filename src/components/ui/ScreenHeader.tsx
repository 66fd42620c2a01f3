import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { MAX_LARGE_FONT_SCALE, Text } from './Text';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';

/** A longer title, such as an account's name, is set smaller so that it shows whole. */
const MAX_LARGE_TITLE_LENGTH = 24;

interface ScreenHeaderProps {
  title: string;
  overline?: string;
  hasBackButton?: boolean;
  /** Buttons at the right. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  overline,
  hasBackButton = false,
  children,
}: ScreenHeaderProps): ReactNode {
  const { t } = useI18n();
  return (
    <View style={styles.header}>
      {hasBackButton && (
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigateBack} />
      )}
      <View style={styles.titles}>
        {!!overline && (
          <Text
            variant="overline"
            color="secondaryText"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_LARGE_FONT_SCALE}
          >
            {overline}
          </Text>
        )}
        <Text
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'subheading' : 'title'}
          maxFontSizeMultiplier={MAX_LARGE_FONT_SCALE}
        >
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** An editor's header: a close button, a centered title and at most one button at the right. */
export function EditorHeader({
  title,
  children,
}: Pick<ScreenHeaderProps, 'title' | 'children'>): ReactNode {
  const { t } = useI18n();
  return (
    <View style={styles.header}>
      <IconButton icon={X} label={t('common.close')} onPress={navigateBack} />
      <Text role="heading" variant="subheading" align="center" style={styles.titles}>
        {title}
      </Text>
      <View style={styles.buttonSlot}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  titles: { flex: 1 },
  buttonSlot: { minWidth: MIN_TARGET_SIZE },
});
