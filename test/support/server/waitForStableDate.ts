import {getLocalDate} from '@counterfoil/domain/dates';
import {waitUntil} from './waitUntil';

const MIDNIGHT_MARGIN_MS = 50_000;

/** Shortly before midnight in timeZone, waits for the next day, so that "today" does not change during a test. */
export async function waitForStableDate(timeZone: string) {
  await waitUntil(() => {
    const now = Date.now();
    return (
      getLocalDate(now, timeZone) ===
      getLocalDate(now + MIDNIGHT_MARGIN_MS, timeZone)
    );
  }, `midnight in ${timeZone}`);
}
