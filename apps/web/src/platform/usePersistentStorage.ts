import {useEffect, useState} from 'react';

/** Asks the browser not to evict this site's data. Returns null until it has answered. */
export function usePersistentStorage(): boolean | null {
  const [isPersistent, setIsPersistent] = useState<boolean | null>(null);
  useEffect(() => {
    navigator.storage
      .persist()
      .then(setIsPersistent, () => setIsPersistent(false));
  }, []);
  return isPersistent;
}
