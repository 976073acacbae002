import type {BatchQty} from '@counterfoil/domain/schemas';
import {isExpiryOnlyBatch} from '@counterfoil/domain/stock';
import {useTranslation} from 'react-i18next';
import {useFormatters} from './useFormatters';

export type FormatBatch = (batch: BatchQty) => string;

/** Names a batch by batchNo, or by the formatted expiryDate when it has only that. */
export function useFormatBatch(): FormatBatch {
  const {t} = useTranslation('items');
  const {formatDate} = useFormatters();
  return batch =>
    isExpiryOnlyBatch(batch)
      ? t('detail.expires', {date: formatDate(batch.expiryDate)})
      : t('detail.batch', {batchNo: batch.batchNo});
}
