import {useEffect, useState} from 'react';

const MIN_PAUSE_MS = 50;

/**
 * Whether query may be the start of a barcode that a scanner is still typing.
 * A search for each of its digits would delay the scan.
 */
export function useIsScanInProgress(query: string): boolean {
  const [hasPaused, setHasPaused] = useState(false);
  if (hasPaused && query === '') {
    setHasPaused(false);
  }
  const isInProgress = !hasPaused && /^\d/.test(query);
  useEffect(() => {
    if (!isInProgress) {
      return;
    }
    const timer = setTimeout(() => setHasPaused(true), MIN_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [isInProgress, query]);
  return isInProgress;
}
