import {useCallback, useLayoutEffect, useRef} from 'react';

/**
 * Returns a function with a constant identity that calls the latest callback. Unlike
 * useEffectEvent, it can be passed as a prop, and it stays current in a memo component.
 */
export function useStableCallback<Parameters extends unknown[], Result>(
  callback: (...parameters: Parameters) => Result,
): (...parameters: Parameters) => Result {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...parameters) => callbackRef.current(...parameters), []);
}
