import { useEffect } from 'react';

/** Offers pasted text, with the line breaks that a field would drop. `take` says whether it used it. */
export function usePaste(take: (text: string) => boolean): void {
  useEffect(() => {
    function onPaste(event: ClipboardEvent): void {
      if (take(event.clipboardData?.getData('text/plain') ?? '')) event.preventDefault();
    }
    document.addEventListener('paste', onPaste);
    return () => document.removeEventListener('paste', onPaste);
  });
}
