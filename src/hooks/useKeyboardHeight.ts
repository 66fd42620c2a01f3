import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** Android reports a keyboard only after it has moved. */
const EVENTS =
  Platform.OS === 'ios'
    ? ({ show: 'keyboardWillShow', hide: 'keyboardWillHide' } as const)
    : ({ show: 'keyboardDidShow', hide: 'keyboardDidHide' } as const);

export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(EVENTS.show, ({ endCoordinates }) => setHeight(endCoordinates.height)),
      Keyboard.addListener(EVENTS.hide, () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}
