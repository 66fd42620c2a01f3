import { BackHandler, TextInput } from 'react-native';

import { installFontScaling } from './fontScale';
import { BROWSER_STYLES } from './styles';

/** Fills what react-native-web lacks. */
export function installBrowserPolyfills(): void {
  // BottomSheetTextInput calls this on blur.
  TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField as never;

  document.head.insertAdjacentHTML('beforeend', `<style>${BROWSER_STYLES}</style>`);
  installFontScaling();

  // A browser scrolls even a clipped view to reveal the focus, which displaces a sheet as it opens.
  addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof Element && getComputedStyle(target).overflowY === 'hidden') {
        target.scrollTop = 0;
      }
    },
    { capture: true },
  );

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
