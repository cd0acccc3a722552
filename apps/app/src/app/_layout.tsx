export { Root as default, Crash as ErrorBoundary } from '~/shell/root';
