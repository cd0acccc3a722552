import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

/** Screens pile up, so that the back gesture finds the one below as it was left. */
export function Pages(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}

export function switchSection(href: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}

/** A phone has no tab to name. */
export const usePageTitle = (_title: string | undefined): void => undefined;

/** Goes to another site, which sends the user back by a link. */
export const leaveFor = (url: string): void => void Linking.openURL(url);
