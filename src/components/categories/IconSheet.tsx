import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_ICONS } from './categoryIcons';
import { type ColorName, RADIUS } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';
import { IconBadge } from '../ui/IconBadge';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';

interface IconSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  icon: string;
  color: ColorName;
  onSelect(icon: string): void;
}

export function IconSheet({ isOpen, onClose, icon, color, onSelect }: IconSheetProps): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('categories.icon')}>
      <View role="radiogroup" aria-label={t('categories.icon')} style={styles.grid}>
        {CATEGORY_ICONS.map((option, index) => (
          <Touchable
            key={option}
            role="radio"
            aria-label={t('categories.iconOption', {
              number: index + 1,
              total: CATEGORY_ICONS.length,
            })}
            aria-checked={option === icon}
            onPress={() => {
              onClose();
              onSelect(option);
            }}
            style={styles.cell}
          >
            <View
              style={[styles.ring, { borderColor: colors[option === icon ? color : 'surface'] }]}
            >
              <IconBadge icon={option} color={option === icon ? color : 'secondaryText'} />
            </View>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Just under a sixth, so that pixel rounding never wraps the last column.
  cell: { width: '16.6%', alignItems: 'center', paddingVertical: 3, borderRadius: RADIUS.pill },
  ring: { padding: 1, borderWidth: 2, borderRadius: RADIUS.pill },
});
