import type {StatusSource} from '@counterfoil/client/platform';

function createStatusSource(
  target: EventTarget,
  eventNames: string[],
  getStatus: () => boolean,
): StatusSource {
  return {
    subscribe: listener => {
      const controller = new AbortController();
      for (const eventName of eventNames) {
        target.addEventListener(eventName, () => listener(getStatus()), {
          signal: controller.signal,
        });
      }
      listener(getStatus());
      return () => controller.abort();
    },
  };
}

export const networkStatus = createStatusSource(
  window,
  ['online', 'offline'],
  () => navigator.onLine,
);

export const foregroundStatus = createStatusSource(
  document,
  ['visibilitychange'],
  () => !document.hidden,
);
