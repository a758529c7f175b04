export { RootLayout as default } from '../src/shell/root-layout';
export { CrashScreen as ErrorBoundary } from '../src/shell/crash-screen';
