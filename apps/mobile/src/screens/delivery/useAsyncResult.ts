import {useEffect, useState} from 'react';

interface AsyncResult<Value> {
  value?: Value;
  error?: unknown;
  reload: () => void;
}

/** Runs load on mount and on each reload. load must keep its identity between renders. */
export function useAsyncResult<Value>(
  load: () => Promise<Value>,
): AsyncResult<Value> {
  const [result, setResult] = useState<Omit<AsyncResult<Value>, 'reload'>>({});
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      value => isCurrent && setResult({value}),
      error => isCurrent && setResult({error}),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attemptCount]);

  function reload(): void {
    setResult({});
    setAttemptCount(count => count + 1);
  }

  return {...result, reload};
}
