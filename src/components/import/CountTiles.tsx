import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RowGroup } from './RowGroupSheet';
import { type ColorName, SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { Card } from '../ui/Card';
import { FittedText } from '../ui/FittedText';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface CountTilesProps {
  counts: Record<RowGroup, number>;
  onPress(group: RowGroup): void;
}

const TILES: [RowGroup, ColorName][] = [
  ['new', 'income'],
  ['duplicates', 'secondaryText'],
  ['errors', 'warning'],
];

export function CountTiles({ counts, onPress }: CountTilesProps): ReactNode {
  const { t, formatNumber } = useI18n();
  return (
    <View style={styles.row}>
      {TILES.map(([group, color]) => {
        const [label, count] = [t(`csv.review.${group}`), formatNumber(counts[group])];
        return (
          <Card key={group} style={styles.card}>
            <Touchable
              aria-label={`${label}, ${count}`}
              onPress={() => onPress(group)}
              style={styles.tile}
            >
              <FittedText variant="title" color={counts[group] > 0 ? color : 'secondaryText'}>
                {count}
              </FittedText>
              <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </Touchable>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  card: { flex: 1, paddingVertical: 0 },
  tile: { flexGrow: 1, padding: SPACING.md },
});
