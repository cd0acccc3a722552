import { use, type ReactNode } from 'react';
import { useLanguage } from '~/i18n/language';
import type * as Screens from './screens';

let loading: Promise<typeof Screens> | undefined;

/**
 * A route's screen, from the one part of the web app that is loaded after sign-in. With a part per route, the
 * bundler would put all that they share in front of the sign-in page.
 */
export function screenNamed(name: keyof typeof Screens): () => ReactNode {
  return function Route() {
    useLanguage();
    const Screen = use((loading ??= import('./screens')))[name];
    return <Screen />;
  };
}
