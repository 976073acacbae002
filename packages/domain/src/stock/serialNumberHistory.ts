import {addMonths} from 'date-fns/addMonths';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import * as z from 'zod';
import type {IsoDate} from '../dates';
import type {BillWithLines, CreditNote} from '../schemas';
import {dateSchema, idSchema} from '../validation';

/** One document that names a serial number. A cancelled bill is not an event. */
export const serialNumberEventSchema = z.object({
  kind: z.enum(['purchase', 'return', 'sale', 'saleReturn']),
  date: dateSchema,
  itemId: idSchema,
  itemName: z.string(),
  /** The id of the purchase, the purchase return or the bill. */
  documentId: idSchema,
  documentNo: z.string(),
  /** The supplier or the customer. A biller does not receive the supplier. */
  partyName: z.string().nullable(),
  /** The warranty that was printed on a sale. */
  warrantyMonths: z.int().nullable(),
});
export type SerialNumberEvent = z.infer<typeof serialNumberEventSchema>;

export type SerialNumberStatus = 'inStock' | 'sold' | 'returnedToSupplier';

const STATUS_AFTER_EVENT: Record<
  SerialNumberEvent['kind'],
  SerialNumberStatus
> = {
  purchase: 'inStock',
  return: 'returnedToSupplier',
  sale: 'sold',
  saleReturn: 'inStock',
};

export function getSerialNumberStatus(
  lastEvent: Pick<SerialNumberEvent, 'kind'>,
): SerialNumberStatus {
  return STATUS_AFTER_EVENT[lastEvent.kind];
}

/** Returns the last day of the warranty that the event started, or null when it started none. */
export function getWarrantyEndDate({
  date,
  warrantyMonths,
}: Pick<SerialNumberEvent, 'date' | 'warrantyMonths'>): IsoDate | null {
  return warrantyMonths
    ? lightFormat(addMonths(parseISO(date), warrantyMonths), 'yyyy-MM-dd')
    : null;
}

export function isSupplierEvent({kind}: SerialNumberEvent): boolean {
  return kind === 'purchase' || kind === 'return';
}

/** Returns the sales and sales returns of serialNumber among bills and creditNotes, oldest first. */
export function listCounterEvents(
  serialNumber: string,
  bills: readonly BillWithLines[],
  creditNotes: readonly CreditNote[],
): SerialNumberEvent[] {
  return [...bills.filter(bill => bill.status === 'completed'), ...creditNotes]
    .flatMap(document => {
      const line = document.lines.find(({serialNumbers}) =>
        serialNumbers?.includes(serialNumber),
      );
      return line ? [{document, line}] : [];
    })
    .sort((left, right) =>
      left.document.createdAt.localeCompare(right.document.createdAt),
    )
    .map(({document, line}) => ({
      date: document.businessDate,
      itemId: line.itemId,
      itemName: line.name,
      ...('billNo' in document
        ? {
            kind: 'sale',
            documentId: document.id,
            documentNo: document.billNo,
            partyName: document.buyer?.name ?? null,
            warrantyMonths:
              document.lines.find(({id}) => id === line.id)?.warrantyMonths ??
              null,
          }
        : {
            kind: 'saleReturn',
            documentId: document.billId,
            documentNo: document.noteNo,
            partyName: null,
            warrantyMonths: null,
          }),
    }));
}
