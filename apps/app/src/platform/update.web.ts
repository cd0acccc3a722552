import { useEffect, useState } from 'react';

/** A new version is stored in the background, and would otherwise wait until every tab has been closed. */
export function useUpdate(): (() => void) | undefined {
  const [waiting, setWaiting] = useState<ServiceWorker | null>(null);
  useEffect(() => {
    const stop = new AbortController();
    const { signal } = stop;
    void navigator.serviceWorker?.ready.then((registration) => {
      const look = (): void => setWaiting(registration.waiting);
      const follow = (): void => registration.installing?.addEventListener('statechange', look, { signal });
      registration.addEventListener('updatefound', follow, { signal });
      follow();
      look();
      return registration.update().catch(() => undefined);
    });
    return () => stop.abort();
  }, []);
  if (!waiting) return undefined;
  return () => {
    navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' }, []);
  };
}
