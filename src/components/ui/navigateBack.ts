import { router } from 'expo-router';

/** A screen opened by a link has nothing under it, and returns to the Log. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
