import { PAGES } from './pages';

export const loadPages = (): Promise<typeof PAGES> => Promise.resolve(PAGES);
