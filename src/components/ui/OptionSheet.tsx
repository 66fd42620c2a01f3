import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIELD_ICON_SIZE } from './FieldRow';
import { IconBadge, type IconBadgeProps } from './IconBadge';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/theme';

export interface Option<Value> extends Partial<Pick<IconBadgeProps, 'icon' | 'color'>> {
  value: Value;
  label: string;
  description?: string;
  /** Shown at the right. */
  detail?: string;
}

interface OptionListProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onSelect(value: Value): void;
}

/** Radio rows that span a sheet's full width. */
export function OptionList<Value>({
  title,
  options,
  value,
  onSelect,
}: OptionListProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={title} style={styles.list}>
      {options.map(({ icon, color, ...option }) => (
        <ListRow
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          variant="field"
          title={option.label}
          subtitle={option.description}
          value={option.detail}
          leading={
            icon && <IconBadge icon={icon} color={color} size={FIELD_ICON_SIZE} shape="square" />
          }
          trailing={
            <View style={styles.checkSlot}>
              {option.value === value && <Check size={20} color={colors.primary} />}
            </View>
          }
          onPress={() => onSelect(option.value)}
        />
      ))}
    </View>
  );
}

type OptionSheetProps<Value> = OptionListProps<Value> & Pick<SheetProps, 'isOpen' | 'onClose'>;

/** Picks one option, then closes. */
export function OptionSheet<Value>({
  isOpen,
  onClose,
  onSelect,
  ...listProps
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={listProps.title}>
      <OptionList
        {...listProps}
        onSelect={(value) => {
          onClose();
          onSelect(value);
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.lg },
  checkSlot: { width: 20 },
});
