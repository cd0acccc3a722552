import { useEffect, useState } from 'react';

/** The web's Modal looks for its opener too late when one of its fields takes the focus. */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  // After the Modal has let go, and only if nothing else has taken the focus.
  useEffect(
    () => () => void setTimeout(() => document.activeElement === document.body && opener?.focus()),
    [opener],
  );
}
