import type { ReactNode } from 'react';
import { useLanguage } from '~/i18n/language';
import * as screens from './screens';

const byName = { ...screens };

/** A route's screen. A phone has the whole app at hand; the web twin loads it after sign-in. */
export function screenNamed(name: keyof typeof screens): () => ReactNode {
  return function Route() {
    useLanguage();
    const Screen = byName[name] as () => ReactNode;
    return <Screen />;
  };
}
