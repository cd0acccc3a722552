import { createStore } from './store';

// This has its own media query. `useColorScheme` uses one query for all callers, and Chromium drops its
// change event if a render reads it first.
const query = matchMedia('(prefers-color-scheme: dark)');
const isDark = createStore(query.matches);
query.addEventListener('change', ({ matches }) => isDark.set(matches));

export const useIsDark = (): boolean => isDark.use();
