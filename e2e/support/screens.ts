import { globSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { firstBatchOf, firstIdOf, type Demo } from './demo.ts';

/** The address of each screen behind sign-in, from the app's own route files. `[id]` and the like are left in. */
const ROUTES = globSync('**/[!_]*.tsx', {
  cwd: join(import.meta.dirname, '../../apps/app/src/app/(signed-in)'),
})
  .map((file) => `/${file.replace(/\/?(index)?\.tsx$/, '')}`)
  // It shows the form of a refused change, and each such form has a route of its own.
  .filter((route) => route !== '/correction')
  .toSorted();

/** Those that the cooperative's admin has no use for. */
const VISITORS: [RegExp, string][] = [
  [/^\/(audits|shared)/, 'auditor'],
  [/^\/cases/, 'case_worker'],
  [/^\/rates/, 'standard_setter'],
];

export const ROUTES_BY_ROLE = Map.groupBy(
  ROUTES,
  (route) => VISITORS.find(([own]) => own.test(route))?.[1] ?? 'admin',
);

/** A route's address in the demo's cooperative, for the record of its kind in `chosen`, or else the first. */
export async function addressOf(demo: Pick<Demo, 'as'>, route: string, chosen: Record<string, string> = {}) {
  if (!route.includes('[')) return route;
  const { api } = await demo.as(route.startsWith('/cases') ? 'case_worker' : 'admin');
  if (route.startsWith('/batches')) return `/batches/${chosen.batches ?? (await firstBatchOf(api))}`;
  const records = /(\w+)\/\[id\]/.exec(
    route.replace('[org]/[id]', 'producers/[id]').replace('eudr', 'lots').replace('sites', 'facilities'),
  )?.[1];
  const id =
    records && (chosen[records] ?? (await firstIdOf(api, records === 'runs' ? 'payment_runs' : records)));
  return route.replace('[org]', api.orgId).replace('[kind]', 'producers').replace('[id]', `${id}`);
}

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
