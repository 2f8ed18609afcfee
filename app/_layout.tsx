export {CrashScreen as ErrorBoundary} from '@/shell/FailureScreen';
export {RootLayout as default} from '@/shell/RootLayout';

// A link to any screen puts the tabs beneath it, so that Back stays in the app.
export const unstable_settings = {anchor: '(tabs)'};
