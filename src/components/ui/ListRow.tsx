import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_LARGE_FONT_SCALE, Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { type ColorName, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/theme';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** `item` is a record in a list, with a bold value; `field` is a setting or a form field. */
  variant?: 'item' | 'field';
  value?: string;
  valueColor?: ColorName;
  valueCaption?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?(): void;
}

const MAX_LINE_COUNT = 3;
const MIN_TITLE_WIDTHS = { short: 84, long: 140 };
const MAX_SHORT_TITLE_LENGTH = 24;
const TITLE_CHARACTER_WIDTH = 8.2;
/** A longer figure would break between its digits at the largest text size. */
const MAX_FULLY_SCALED_FIGURE_LENGTH = 12;

/** The width below which title would break inside a word or need many lines, at the normal size. */
function getMinTitleWidth(title: string): number {
  const wordWidths = title.split(' ').map((word) => word.length * TITLE_CHARACTER_WIDTH);
  const isLong = title.length > MAX_SHORT_TITLE_LENGTH;
  return Math.max(MIN_TITLE_WIDTHS[isLong ? 'long' : 'short'], ...wordWidths);
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'secondaryText',
  variant = 'item',
  value,
  valueColor = variant === 'item' ? 'text' : 'secondaryText',
  valueCaption,
  leading,
  trailing,
  hasChevron = false,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isItem = variant === 'item';
  const isLongFigure = isItem && (value?.length ?? 0) > MAX_FULLY_SCALED_FIGURE_LENGTH;
  const valueFontScale = isLongFigure ? { maxFontSizeMultiplier: MAX_LARGE_FONT_SCALE } : null;
  const flexBasis = isItem || subtitle ? getMinTitleWidth(title) * fontScale : 'auto';
  const rowStyle = [
    styles.row,
    isItem && styles.itemRow,
    { paddingVertical: (isItem ? SPACING.sm : 6) * fontScale },
  ];
  const content = (
    <>
      {leading}
      <View style={[styles.texts, isItem && styles.itemTexts]}>
        <View style={[styles.titles, { flexBasis }]}>
          <Text
            variant={isItem ? 'row' : 'label'}
            color={titleColor}
            numberOfLines={isItem ? MAX_LINE_COUNT : undefined}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color={subtitleColor}>
              {subtitle}
            </Text>
          )}
        </View>
        {!!value && (
          <View style={styles.values}>
            <Text
              variant={isItem ? 'figure' : 'body'}
              color={valueColor}
              align={isItem ? 'right' : 'left'}
              {...valueFontScale}
            >
              {value}
            </Text>
            {!!valueCaption && (
              <Text variant="caption" color="secondaryText" align="right" {...valueFontScale}>
                {valueCaption}
              </Text>
            )}
          </View>
        )}
      </View>
      {trailing}
      {hasChevron && <ChevronRight size={18} color={colors.secondaryText} />}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      aria-label={[title, subtitle, value, valueCaption].filter(Boolean).join(', ')}
      {...accessibilityProps}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  itemRow: { minHeight: 60 },
  // A value too wide to stand beside the title wraps below it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  itemTexts: { justifyContent: 'flex-end' },
  titles: { flexGrow: 1, flexShrink: 1 },
  values: { maxWidth: '100%' },
});
