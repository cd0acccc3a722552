// Runs before the app. If the app's own script is cut off, the service worker fetches it in parts.

/** So that a device that is simply offline does not reload without pause. */
const PAUSE_MS = 1000;

async function startAgain(): Promise<void> {
  await navigator.serviceWorker.register('/service-worker.js');
  const { active } = await navigator.serviceWorker.ready;
  active?.postMessage({ type: 'LINK_IS_WEAK' }, []);
  location.reload();
}

const keepTrying = (): unknown => setTimeout(() => void startAgain().catch(keepTrying), PAUSE_MS);

addEventListener(
  'error',
  ({ target }) => target instanceof HTMLScriptElement && target.src.includes('/entry-') && keepTrying(),
  { capture: true },
);

navigator.serviceWorker?.addEventListener(
  'message',
  ({ data }: MessageEvent<{ path: string; share: number }>) => {
    if (data.path.includes('/entry-'))
      document.querySelector('#starting')?.setAttribute('value', String(data.share));
  },
);
navigator.serviceWorker?.startMessages();
