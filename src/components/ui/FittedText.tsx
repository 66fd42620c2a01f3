import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMaxFontScale, Text, type TextProps } from './Text';
import { TYPOGRAPHY } from '../../constants/theme';

/** The width of a bold Inter digit, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;

interface FittedTextProps extends TextProps {
  children: string;
  fontSize?: number;
}

/** One line that shrinks to its container's width: a figure must never be cut off. */
export function FittedText({ fontSize, style, ...props }: FittedTextProps): ReactNode {
  const [width, setWidth] = useState(Infinity);
  const variant = props.variant ?? 'amount';
  const fittingFontSize = Math.max(
    1,
    Math.floor(width / (props.children.length * CHARACTER_WIDTH_RATIO)),
  );
  const baseFontSize = Math.min(fontSize ?? TYPOGRAPHY[variant].fontSize, fittingFontSize);
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}
    >
      <Text
        {...props}
        variant={variant}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={Math.min(getMaxFontScale(variant), fittingFontSize / baseFontSize)}
        style={[{ fontSize: baseFontSize }, style]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
