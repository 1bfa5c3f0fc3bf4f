import { router } from 'expo-router';

/** A screen that was opened by a link or a notification can have nothing behind it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
