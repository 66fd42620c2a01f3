import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Takes Android's back button while isActive. The handler activated last wins. */
export function useBackButton(isActive: boolean, onPress: () => void): void {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
