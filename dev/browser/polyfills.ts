import { BackHandler, TextInput } from 'react-native';

/** Fills what react-native-web lacks. */
export function installBrowserPolyfills(): void {
  // BottomSheetTextInput calls this on blur.
  TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField as never;

  // A phone's multiline input grows with its text.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>textarea { field-sizing: content }</style>',
  );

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
