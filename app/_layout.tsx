export { ErrorScreen as ErrorBoundary } from '@/ui/navigation/ErrorScreen';
export { RootLayout as default } from '@/ui/navigation/RootLayout';

// A screen that is opened by a link has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
