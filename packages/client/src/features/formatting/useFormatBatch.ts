import type {BatchQty} from '@counterfoil/domain/schemas';
import {useTranslation} from 'react-i18next';
import {useFormatters} from './useFormatters';

export type FormatBatch = (batch: BatchQty) => string;

/** Names a batch by batchNo, or by the formatted expiryDate when that is also its batchNo. */
export function useFormatBatch(): FormatBatch {
  const {t} = useTranslation('items');
  const {formatDate} = useFormatters();
  return ({batchNo, expiryDate}) =>
    batchNo === expiryDate
      ? t('detail.expires', {date: formatDate(expiryDate)})
      : t('detail.batch', {batchNo});
}
