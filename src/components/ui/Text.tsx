import type { ReactNode } from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- The one themed wrapper.
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, type TextVariant, TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../contexts/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

const MAX_FONT_SCALE = 2;
/** Text that is already large needs less scaling, as in the platforms' own type ramps. */
export const MAX_LARGE_FONT_SCALE = 1.4;
/** Keeps a heading larger than body text at MAX_FONT_SCALE. */
const MAX_HEADING_FONT_SCALE = 1.6;
const LARGE_FONT_SIZE = 24;

export function getMaxFontScale(variant: TextVariant): number {
  if (variant === 'heading') return MAX_HEADING_FONT_SCALE;
  return TYPOGRAPHY[variant].fontSize >= LARGE_FONT_SIZE ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...props}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
