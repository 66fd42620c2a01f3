import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { estimateTextWidth } from './estimateTextWidth';
import { getMaxFontScale, Text, type TextProps } from './Text';
import { TYPOGRAPHY } from '../../constants/theme';

interface FittedTextProps extends TextProps {
  children: string;
  fontSize?: number;
  /** Texts in equally wide containers; all take the size that fits the widest. */
  siblingTexts?: readonly string[];
}

/** One line that shrinks to its container's width: a figure must never be cut off. */
export function FittedText({
  fontSize,
  siblingTexts = [],
  style,
  ...props
}: FittedTextProps): ReactNode {
  const [width, setWidth] = useState(Infinity);
  const variant = props.variant ?? 'amount';
  const textWidth = Math.max(...[props.children, ...siblingTexts].map(estimateTextWidth));
  const fittingFontSize = Math.max(1, Math.floor(width / textWidth));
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
