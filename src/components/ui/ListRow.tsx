import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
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
  const isItem = variant === 'item';
  const rowStyle = [styles.row, isItem && styles.itemRow];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text
            variant={isItem ? 'row' : 'label'}
            color={titleColor}
            numberOfLines={isItem ? 2 : undefined}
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
            <Text variant={isItem ? 'figure' : 'body'} color={valueColor} align="right">
              {value}
            </Text>
            {!!valueCaption && (
              <Text variant="caption" color="secondaryText" align="right">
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
    paddingVertical: 6,
  },
  itemRow: { minHeight: 60, paddingVertical: SPACING.sm },
  // A value too wide to stand beside the title wraps below it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
  values: { maxWidth: '100%' },
});
