import { useEffect } from 'react';

/** A browser stops a service worker after a few minutes, and a weak link needs longer. */
const ASK_AGAIN_MS = 60_000;

async function storeApp(): Promise<void> {
  await navigator.serviceWorker.register('/service-worker.js');
  const { active } = await navigator.serviceWorker.ready;

  const { port1, port2 } = new MessageChannel();
  const timer = setTimeout(() => void storeApp().catch(() => undefined), ASK_AGAIN_MS);
  port1.addEventListener('message', () => {
    clearTimeout(timer);
    document.documentElement.dataset.stored = 'yes';
  });
  port1.start();
  active?.postMessage({ type: 'STORE_ALL' }, [port2]);
}

/** The fonts come with the page. What is left is to keep the app for use without a network. */
export function useStartup(): boolean {
  useEffect(() => {
    // There is no service worker over plain HTTP. The device's storage is absent there too, and says so.
    if (!__DEV__) void storeApp().catch(() => undefined);
  }, []);
  return true;
}
