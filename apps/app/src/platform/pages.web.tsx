import { router, Slot } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

/** The browser has the history and the address has the filters, so only the current screen is kept. */
export function Pages(): ReactNode {
  return <Slot />;
}

export const switchSection = (href: string): void => router.push(href);

export function usePageTitle(title: string | undefined): void {
  useEffect(() => {
    if (title) document.title = `${title} · Commodity Trace`;
  }, [title]);
}

export const leaveFor = (url: string): void => location.assign(url);
