import { createStore } from './store';

// `useColorScheme` shares one query, and Chromium drops that query's change event if a render reads it first.
const query = matchMedia('(prefers-color-scheme: dark)');
const isDark = createStore(query.matches);
query.addEventListener('change', ({ matches }) => isDark.set(matches));

export const useIsDark = (): boolean => isDark.use();
