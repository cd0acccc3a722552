import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 600;

/** A value that lasts as long as the second tap of a double one may still come. */
export function useJustNow<Value>(first?: Value): [Value | undefined, (value: Value) => void] {
  const [value, setValue] = useState(first);
  useEffect(() => {
    if (value === undefined) return undefined;
    const timer = setTimeout(() => setValue(undefined), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return [value, setValue];
}

/**
 * True for a moment after mounting. A button that appears where Save was uses it to ignore the second tap of
 * a double tap.
 */
export const useIsJustShown = (): boolean => useJustNow(true)[0] ?? false;
