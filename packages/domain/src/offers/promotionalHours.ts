import {addHours} from 'date-fns/addHours';
import {getLocalDate, getStartOfLocalDate} from '../dates';

const INDIA_TIME_ZONE = 'Asia/Kolkata';
const START_HOUR = 10;
const END_HOUR = 21;
const HOURS_PER_DAY = 24;

/** India allows promotions from 10:00 to 21:00 IST. Returns the next start, or null within those hours. */
export function findNextPromotionalStart(now: Date): Date | null {
  const midnight = getStartOfLocalDate(
    getLocalDate(now, INDIA_TIME_ZONE),
    INDIA_TIME_ZONE,
  );
  const start = addHours(midnight, START_HOUR);
  if (now < start) {
    return start;
  }
  return now < addHours(midnight, END_HOUR)
    ? null
    : addHours(start, HOURS_PER_DAY);
}
