export { CrashScreen as ErrorBoundary } from '@/shell/CrashScreen';
export { StackLayout as default } from '@/shell/StackLayout';

// A screen that is opened by a link has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
