import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import { useTheme } from '../../contexts/theme';
import type { CategoryType } from '../../domain/records';
import { IconBadge } from '../ui/IconBadge';
import { getCategoryColor } from '../ui/recordAppearance';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Fits the longest single word of a default name, at the normal text size. */
const MIN_CELL_WIDTH = 114;

interface CategorySheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  type: CategoryType;
  categoryId: string | null;
  onSelect(categoryId: string): void;
}

/** A grid of the active categories. */
export function CategorySheet({
  isOpen,
  onClose,
  type,
  categoryId,
  onSelect,
}: CategorySheetProps): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(
    1,
    Math.floor((width - SPACING.lg * 2) / (MIN_CELL_WIDTH * fontScale)),
  );
  const categories = useReferenceData().categories.filter(
    (category) => category.status === 'active' && category.type === type,
  );
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('common.fields.category')}>
      <View role="radiogroup" aria-label={t('common.fields.category')} style={styles.grid}>
        {categories.map((category) => (
          <Touchable
            key={category.id}
            role="radio"
            aria-label={category.name}
            aria-checked={category.id === categoryId}
            onPress={() => {
              onClose();
              onSelect(category.id);
            }}
            style={[
              styles.cell,
              columnCount === 1 && styles.inlineCell,
              { width: `${Math.floor(100 / columnCount)}%` },
              category.id === categoryId && { borderColor: colors.primary },
            ]}
          >
            <IconBadge icon={category.icon} color={getCategoryColor(category)} />
            <Text
              variant="captionStrong"
              align={columnCount === 1 ? 'left' : 'center'}
              style={styles.name}
            >
              {category.name}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  inlineCell: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.sm },
  name: { flexShrink: 1, maxWidth: '100%' },
});
