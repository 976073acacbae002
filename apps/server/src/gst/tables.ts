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
  /** False for a return that was locked while credit notes ignored FiledBills. */
  followsFiledBills: boolean;
}

export interface DownloadRow {
  storeId: string;
  period: ReturnPeriod;
  downloadedAt: string;
  contentHash: string;
  lastAuditId: number;
  receivedThrough: string;
}

declare module '../database/tables' {
  interface Tables {
    gstDownload: DownloadRow;
    gstHsnCorrection: FilingKey & {itemId: string; hsn: string};
    gstFiling: FilingRow;
    gstFilingItem: FilingKey & {
      itemId: string;
      hsn: string | null;
      unit: string;
    };
    gstFilingCustomer: FilingKey & {customerId: string; taxId: string};
  }
}
