import type {Counter} from '@counterfoil/domain/schemas';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../formatting';

/** Returns a function that describes a counter's bill series and when it last synced. */
export function useDescribeCounter(): (counter: Counter) => string {
  const {t} = useTranslation('settings');
  const {formatDateTime} = useFormatters();
  return ({code, lastSeenAt}) =>
    lastSeenAt
      ? t('counters.lastSeen', {code, time: formatDateTime(lastSeenAt)})
      : t('counters.neverUsed', {code});
}
