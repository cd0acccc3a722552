import { useEffect } from 'react';

/** The fonts come with the page. What is left is to keep the app for use without a network. */
export function useStartup(): boolean {
  useEffect(() => {
    // Absent over plain HTTP, where the device's storage is too, and says so.
    if (!__DEV__) void navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
  }, []);
  return true;
}
