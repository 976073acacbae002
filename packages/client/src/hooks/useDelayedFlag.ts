import {useEffect, useState} from 'react';

/** Returns true once isActive has been true for delayMs. */
export function useDelayedFlag(isActive: boolean, delayMs: number): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  if (hasDelayElapsed && !isActive) {
    setHasDelayElapsed(false);
  }
  useEffect(() => {
    if (!isActive) {
      return;
    }
    const timer = setTimeout(() => setHasDelayElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [isActive, delayMs]);
  return hasDelayElapsed;
}
