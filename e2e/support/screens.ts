import { globSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';

/** The address of each screen behind sign-in, from the app's own route files. `[id]` and the like are left in. */
export const ROUTES = globSync('**/[!_]*.tsx', {
  cwd: join(import.meta.dirname, '../../apps/app/src/app/(signed-in)'),
})
  .map((file) => `/${file.replace(/\/?(index)?\.tsx$/, '')}`)
  .toSorted();

/** Has the page note when it last asked its database or its server anything, or changed what it shows. */
const watchWork = (page: Page) =>
  page.addInitScript(() => {
    const work = { open: 0, at: 0 };
    const note = (opened: number) => Object.assign(work, { open: work.open + opened, at: performance.now() });
    const [send, get] = [Reflect.get(Worker.prototype, 'postMessage') as any, fetch];
    Worker.prototype.postMessage = function (message: any, ...rest: any[]) {
      if (message?.type === 'exec') {
        note(1);
        const onReply = ({ data }: MessageEvent) =>
          data.id === message.id && (note(-1), this.removeEventListener('message', onReply));
        this.addEventListener('message', onReply);
      }
      send.call(this, message, ...rest);
    };
    window.fetch = (...call) => (note(1), get(...call).finally(() => note(-1)));
    new MutationObserver(() => note(0)).observe(document, { childList: true, subtree: true });
    Object.assign(window, { work });
  });

/** Goes to a screen without a reload, if a path is given, and says how long the app took to come to rest. */
export const comeToRest = (page: Page, path?: string, quietMs = 250) =>
  page.evaluate(
    async (given) => {
      const [{ work }, start] = [window as any, performance.now()];
      if (given.path) {
        history.pushState(null, '', given.path);
        dispatchEvent(new PopStateEvent('popstate'));
      }
      do await new Promise((resolve) => setTimeout(resolve, 25));
      while (work.open > 0 || performance.now() - Math.max(work.at, start) < given.quietMs);
      return work.at - start;
    },
    { path, quietMs },
  );

export async function openSignedIn(page: Page, url: string, session: object) {
  await watchWork(page);
  await page.addInitScript((stored) => localStorage.setItem('session', stored), JSON.stringify(session));
  await page.goto(url);
  await page
    .getByText(/^Last sync/)
    .first()
    .waitFor({ timeout: 600_000 });
}
