import {useEffect} from 'react';

const UPDATE_LOCK = 'counterfoil:update';

/** While `isActive`, no tab offers or applies an update. */
export function useUpdateBlocker(isActive: boolean): void {
  useEffect(() => {
    if (!isActive) {
      return;
    }
    let release = (): void => {};
    const released = new Promise<void>(resolve => {
      release = resolve;
    });
    void navigator.locks.request(UPDATE_LOCK, () => released);
    return release;
  }, [isActive]);
}

export async function waitUntilUpdateIsAllowed(): Promise<void> {
  // A second blocker may have queued behind this request.
  while (!(await isUpdateAllowed())) {
    await navigator.locks.request(UPDATE_LOCK, {mode: 'shared'}, () => {});
  }
}

export async function isUpdateAllowed(): Promise<boolean> {
  return navigator.locks.request(
    UPDATE_LOCK,
    {mode: 'shared', ifAvailable: true},
    lock => lock !== null,
  );
}
