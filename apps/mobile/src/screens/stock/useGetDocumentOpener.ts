import type {StockHistoryRow} from '@counterfoil/domain/stock';
import {useAppNavigation} from '../../navigation';

type DocumentReference = Pick<StockHistoryRow, 'billId' | 'purchaseId'>;

/** The opener is undefined for a row that has no bill or purchase. */
export function useGetDocumentOpener(): (
  row: DocumentReference,
) => (() => void) | undefined {
  const navigation = useAppNavigation();
  return ({billId, purchaseId}) => {
    if (billId) {
      return () => navigation.navigate('BillDetail', {billId});
    }
    return purchaseId
      ? () => navigation.navigate('PurchaseDetail', {purchaseId})
      : undefined;
  };
}
