import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 600;

/** True just after mounting. A button that comes to lie where Save was must not take the second tap of a double one. */
export function useIsJustShown(): boolean {
  const [isJustShown, setJustShown] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setJustShown(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isJustShown;
}
