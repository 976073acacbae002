import type {StockHistoryRow} from '@counterfoil/domain/stock';

export function getDocumentLink({
  billId,
  purchaseId,
}: Pick<StockHistoryRow, 'billId' | 'purchaseId'>): string | undefined {
  if (billId) {
    return `/bills/${billId}`;
  }
  return purchaseId ? `/purchases/${purchaseId}` : undefined;
}
