import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

/** Single-key shortcuts, for the screen in front. They rest while someone types or a dialog is open. */
export function useKeys(handlers: Record<string, (() => void) | undefined>): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    function onKey(event: KeyboardEvent): void {
      const isBusy =
        (event.target as Element).closest('input, textarea') ?? document.querySelector('[aria-modal]');
      const handler = handlers[event.key.toLowerCase()];
      if (!handler || !isFocused || isBusy || event.repeat || event.ctrlKey || event.metaKey || event.altKey)
        return;
      event.preventDefault();
      handler();
    }
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  });
}

export const HAS_KEYS: boolean = true;
