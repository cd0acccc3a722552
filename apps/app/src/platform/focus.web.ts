import { useEffect, useState } from 'react';

/**
 * Gives the focus back to the control that opened a dialog. On the web, Modal fails to do so when one of the
 * dialog's fields takes the focus as it opens.
 */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  // The timeout lets Modal release the focus first. The opener gets it only if nothing else has taken it.
  useEffect(
    () => () => void setTimeout(() => document.activeElement === document.body && opener?.focus()),
    [opener],
  );
}
