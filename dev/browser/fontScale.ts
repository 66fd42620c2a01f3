import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  useWindowDimensions,
} from 'react-native';

/** The shape of a forwardRef component, which react-native-web's Text and TextInput are. */
interface TextComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

let currentFontScale = 1;

function useScaledProps(props: TextProps): TextProps {
  const { fontScale } = useWindowDimensions();
  if (fontScale === 1 || props.allowFontScaling === false) return props;
  const factor = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  const scaledStyle = {
    fontSize: fontSize && fontSize * factor,
    lineHeight: lineHeight && lineHeight * factor,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Makes text follow setFontScale as it follows a phone's text size; react-native-web ignores it. */
export function installFontScaling(): void {
  // Registered first, so every later listener reads the changed value.
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = currentFontScale));
  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    const { render } = component;
    component.render = function ScaledText(props, ref) {
      return render(useScaledProps(props), ref);
    };
  }
}

export function setFontScale(fontScale: number): void {
  if (fontScale === currentFontScale) return;
  currentFontScale = fontScale;
  visualViewport?.dispatchEvent(new Event('resize'));
}
