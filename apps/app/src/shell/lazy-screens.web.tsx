import { use, type ReactNode } from 'react';
import { useLanguage } from '~/i18n/language';
import { warmUpSqlite } from '~/platform/sqlite.web';
import type * as Screens from './screens';

let loading: Promise<typeof Screens> | undefined;

/**
 * Loads the screens behind sign-in. The build moves their common code into a script of its own, to keep it
 * out of the first visit, and names that script in a meta tag.
 */
async function loadScreens(): Promise<typeof Screens> {
  // If it fails, so will the real opening, which says why.
  warmUpSqlite().catch(() => undefined);
  const src = document.querySelector<HTMLMetaElement>('meta[name=shared-script]')?.content;
  if (src)
    await new Promise((onload, onerror) => {
      document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror }));
    });
  return import('./screens');
}

/**
 * A route's screen, from the one part of the web app that is loaded after sign-in. With a part per route, the
 * bundler would put all that they share in front of the sign-in page.
 */
export function screenNamed(name: keyof typeof Screens): () => ReactNode {
  return function Route() {
    useLanguage();
    const Screen = use((loading ??= loadScreens()))[name];
    return <Screen />;
  };
}
