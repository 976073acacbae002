import type {IsoDate} from '@counterfoil/domain/dates';
import type {ReturnPeriod} from '@counterfoil/domain/gstReturns';

interface FilingKey {
  storeId: string;
  toDate: IsoDate;
}

export interface FilingRow extends FilingKey {
  fromDate: IsoDate;
  period: ReturnPeriod;
  earliestDate: IsoDate;
  receivedThrough: string;
  gstin: string | null;
  lockedAt: string;
  /** The owner's email address. */
  lockedBy: string;
}

declare module '../database/tables' {
  interface Tables {
    gstFiling: FilingRow;
    gstFilingItem: FilingKey & {
      itemId: string;
      hsn: string | null;
      unit: string;
    };
    gstFilingCustomer: FilingKey & {customerId: string; taxId: string};
  }
}
