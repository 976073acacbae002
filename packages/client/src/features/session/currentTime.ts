import {getLocalDate, type IsoDate} from '@counterfoil/domain/dates';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {useAppDispatch, useAppSelector, type AppThunk} from '../../store';
import {selectTimeZone} from '../catalog/settingsSelectors';

const DATE_CHECK_INTERVAL_MS = 30_000;

/** Returns the device's time, corrected from the server's, in ISO 8601. */
export function getCurrentTime(): AppThunk<string> {
  return (_dispatch, getState, {clock}) =>
    new Date(clock.now() + getState().sync.clockOffsetMs).toISOString();
}

export function useGetCurrentTime(): () => string {
  const dispatch = useAppDispatch();
  return useCallback(() => dispatch(getCurrentTime()), [dispatch]);
}

/** Returns today's date in the store's time zone, and renders again when it changes. */
export function useToday(): IsoDate {
  const getTime = useGetCurrentTime();
  const timeZone = useAppSelector(selectTimeZone);
  const clockOffsetMs = useAppSelector(state => state.sync.clockOffsetMs);
  const [time, setTime] = useState(getTime);
  const today = useMemo(() => getLocalDate(time, timeZone), [time, timeZone]);

  useEffect(() => {
    const checkDate = (): void => {
      if (getLocalDate(getTime(), timeZone) !== today) {
        setTime(getTime());
      }
    };
    checkDate();
    const interval = setInterval(checkDate, DATE_CHECK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clockOffsetMs, getTime, timeZone, today]);

  return today;
}
