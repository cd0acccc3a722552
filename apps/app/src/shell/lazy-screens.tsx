import type { ReactNode } from 'react';
import * as screens from './screens';

const byName = { ...screens };

/** A route's screen. A phone has the whole app at hand; the web twin loads it after sign-in. */
export const screenNamed = (name: keyof typeof screens): (() => ReactNode) => byName[name] as () => ReactNode;
