export { RootLayout as default } from '@/components/shell/root-layout';
export { ErrorScreen as ErrorBoundary } from '@/components/shell/error-screen';
