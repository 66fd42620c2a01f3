import { BackHandler, TextInput } from 'react-native';

/** Fills what react-native-web lacks. */
export function installBrowserPolyfills(): void {
  // BottomSheetTextInput calls this on blur.
  TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField as never;

  // Escape acts as Android's back button.
  const handlers = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
  BackHandler.addEventListener = (_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  };
  addEventListener('keyup', (event) => {
    if (event.key === 'Escape') [...handlers].reverse().some((handler) => handler(event));
  });
}
