import type { OnPress } from './link';

/** A real anchor, so that its address can be seen and copied. A plain click stays within the app. */
export const linkTo = (href: string, go: OnPress): { href: string; onPress: OnPress } => ({
  href,
  onPress(event) {
    const { ctrlKey, metaKey, shiftKey } = event as unknown as MouseEvent;
    if (ctrlKey || metaKey || shiftKey) return;
    event.preventDefault();
    go(event);
  },
});
