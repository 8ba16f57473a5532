import { useEffect, useState } from 'react';

/** The longest gap between the two taps of a double tap. */
const DOUBLE_TAP_MS = 400;

/**
 * True just after mounting or a change of `key`, when a press was meant for what stood here before.
 */
export function useIsFresh(key: unknown = true): boolean {
  const [settledKey, setSettledKey] = useState<unknown>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(key), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [key]);
  return key !== settledKey;
}
