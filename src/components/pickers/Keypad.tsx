import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';
import type { CalculatorKey } from '../../domain/calculator';
import { playKeyHaptic } from '../../services/haptics';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const KEY_GAP = 6;
const ROW_HEIGHT = MIN_TARGET_SIZE + 2 + KEY_GAP;

/** The grid in reading order. `0` spans two columns and `=` two rows. */
const KEY_ROWS: CalculatorKey[][] = [
  ['clear', '/', '*', 'backspace'],
  ['7', '8', '9', '-'],
  ['4', '5', '6', '+'],
  ['1', '2', '3'],
  ['0', '.', '='],
];

export const OPERATOR_SYMBOLS: Record<string, string> = { '/': '÷', '*': '×', '-': '−', '+': '+' };

const KEY_NAMES = {
  clear: 'clear',
  backspace: 'backspace',
  '/': 'divide',
  '*': 'multiply',
  '-': 'subtract',
  '+': 'add',
  '=': 'equals',
  '.': 'decimal',
} as const;

function hasName(key: CalculatorKey): key is keyof typeof KEY_NAMES {
  return key in KEY_NAMES;
}

function getKeyColors(key: CalculatorKey) {
  if (key === '=') return { background: 'primary', content: 'onPrimary' } as const;
  if (/[\d.]/.test(key)) return { background: 'surfaceVariant', content: 'text' } as const;
  return { background: 'primaryContainer', content: 'primary' } as const;
}

export function Keypad({ onPress }: { onPress(key: CalculatorKey): void }): ReactNode {
  const { t, decimalSeparator } = useI18n();
  const { colors } = useTheme();
  const symbols: Record<string, string> = {
    ...OPERATOR_SYMBOLS,
    clear: 'C',
    '.': decimalSeparator,
  };

  function renderKey(key: CalculatorKey): ReactNode {
    const { background, content } = getKeyColors(key);
    return (
      <View key={key} style={[styles.cell, key === '0' && styles.wide, key === '=' && styles.tall]}>
        <Touchable
          aria-label={hasName(key) ? t(`common.keypad.${KEY_NAMES[key]}`) : key}
          onPress={() => {
            playKeyHaptic();
            onPress(key);
          }}
          style={[styles.key, { backgroundColor: colors[background] }]}
        >
          {key === 'backspace' ? (
            <Delete size={22} color={colors[content]} />
          ) : (
            <Text
              variant="button"
              color={content}
              maxFontSizeMultiplier={1.3}
              style={styles.symbol}
            >
              {symbols[key] ?? key}
            </Text>
          )}
        </Touchable>
      </View>
    );
  }

  return <View style={styles.grid}>{KEY_ROWS.flat().map(renderKey)}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -KEY_GAP / 2 },
  cell: { width: '25%', height: ROW_HEIGHT, padding: KEY_GAP / 2 },
  wide: { width: '50%' },
  tall: { position: 'absolute', right: 0, bottom: 0, height: ROW_HEIGHT * 2 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control - 2,
  },
  symbol: { fontSize: 22 },
});
