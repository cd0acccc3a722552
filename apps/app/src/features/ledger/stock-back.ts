import { useDestinations } from '~/ui/destinations';

/** A screen that is not in this organization's menu is reached from Stock, and needs the way back. */
export const useBackToStock = (href: string): string | undefined =>
  useDestinations().some((destination) => destination.href === href) ? undefined : '/stock';
