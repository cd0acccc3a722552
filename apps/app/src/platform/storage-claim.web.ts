const NAME = 'commodity-trace-storage';
/** Long enough for an idle or reloading tab to let go, so that the user is not asked for nothing. */
const GRACE_MS = 700;

let held: Promise<void> | undefined;
let users = 0;

/**
 * Resolves only if another tab is slow to release the databases. It gives a function that forces that tab to.
 */
let busy: Promise<() => void> | undefined;

function acquire(): Promise<void> {
  const tabs = new BroadcastChannel(NAME);
  const ask = (message: 'if-idle' | 'now'): void => tabs.postMessage(message); // oxlint-disable-line unicorn/require-post-message-target-origin
  let timer: ReturnType<typeof setTimeout>;
  busy = new Promise((resolve) => (timer = setTimeout(() => resolve(() => ask('now')), GRACE_MS)));
  ask('if-idle');
  return new Promise((resolve) => {
    void navigator.locks.request(NAME, () => {
      clearTimeout(timer);
      busy = undefined;
      // SQLite's worker keeps its files open for the page's life, so only a reload hands them over.
      tabs.addEventListener('message', ({ data }) => (data === 'now' || users === 0) && location.reload());
      resolve();
      return new Promise(() => undefined);
    });
  });
}

/** Only one tab may open the databases. Resolves when this one may, with a function to call when it is done. */
export async function claimStorage(onBusy: (takeOver: () => void) => void): Promise<() => void> {
  users += 1;
  held ??= acquire();
  void busy?.then(onBusy);
  await held;
  return () => void (users -= 1);
}

/**
 * Asks the browser to keep the site's data. Unless it agrees, it may clear the data when it runs short of
 * space.
 */
export const isStorageDurable = (): Promise<boolean> => navigator.storage.persist();
