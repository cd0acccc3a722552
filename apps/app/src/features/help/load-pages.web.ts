import type { PAGES } from './pages';

/** No screen waits for the manual. The service worker keeps it for use without a signal. */
export const loadPages = async (): Promise<typeof PAGES> => (await import('./pages')).PAGES;
