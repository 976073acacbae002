import * as z from 'zod';
import {amountSchema, idSchema, timestampSchema} from '../validation';

export const MAX_LISTED_NOTICES = 500;

const billFields = {billId: idSchema, billNo: z.string()};
const creditNoteFields = {
  ...billFields,
  creditNoteId: idSchema,
  noteNo: z.string(),
};

/** Something that the server stored but that the owner should check. Names are as they were at the time. */
const noticeDetailsSchema = z.discriminatedUnion('kind', [
  z.object({
    /** itemId lost the code to otherItemId. */
    kind: z.literal('duplicateItemCode'),
    code: z.string(),
    itemId: idSchema,
    itemName: z.string(),
    otherItemId: idSchema,
    otherItemName: z.string(),
  }),
  z.object({
    /** otherCustomerId had the phone first. */
    kind: z.literal('duplicateCustomerPhone'),
    phone: z.string(),
    customerId: idSchema,
    customerName: z.string(),
    otherCustomerId: idSchema,
    otherCustomerName: z.string(),
  }),
  z.object({
    kind: z.literal('wrongClock'),
    ...billFields,
    billCreatedAt: timestampSchema,
  }),
  z.object({
    kind: z.literal('inactiveItem'),
    ...billFields,
    itemId: idSchema,
    itemName: z.string(),
  }),
  z.object({
    kind: z.literal('inactiveCounter'),
    ...billFields,
    counterId: idSchema,
    counterName: z.string(),
  }),
  z.object({
    kind: z.literal('discountAboveLimit'),
    ...billFields,
    limitPercent: z.string(),
  }),
  z.object({
    kind: z.literal('duplicateBillNumber'),
    ...billFields,
    otherBillId: idSchema,
  }),
  z.object({
    kind: z.literal('duplicateSerialNumber'),
    ...billFields,
    serialNumber: z.string(),
    itemName: z.string(),
    otherBillId: idSchema,
    otherBillNo: z.string(),
  }),
  z.object({kind: z.literal('duplicateCreditNoteNumber'), ...creditNoteFields}),
  z.object({
    kind: z.literal('overReturn'),
    ...creditNoteFields,
    itemName: z.string(),
  }),
  z.object({
    kind: z.literal('voidCreditNote'),
    ...creditNoteFields,
    refundTotal: amountSchema,
    counterName: z.string(),
  }),
  // Only in stored notices, about a credit note that is not void although its bill is cancelled.
  z.object({kind: z.literal('returnOfCancelledBill'), ...creditNoteFields}),
  // These two arrived after the period of their date was locked.
  z.object({kind: z.literal('lateBill'), ...billFields}),
  z.object({kind: z.literal('lateCreditNote'), ...creditNoteFields}),
]);
export type NoticeDetails = z.infer<typeof noticeDetailsSchema>;
export type NoticeKind = NoticeDetails['kind'];

const noticeSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  details: noticeDetailsSchema,
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticeListSchema = z.object({
  /** The newest unresolved notices, at most MAX_LISTED_NOTICES. */
  rows: z.array(noticeSchema),
  totalCount: z.int(),
});
export type NoticeList = z.infer<typeof noticeListSchema>;

export const resolveNoticesSchema = z.object({
  noticeIds: z.array(idSchema).min(1).max(MAX_LISTED_NOTICES),
});
export type ResolveNoticesRequest = z.infer<typeof resolveNoticesSchema>;

/** The customer in the path is merged into intoCustomerId, which keeps its own details. */
export const mergeCustomerSchema = z.object({intoCustomerId: idSchema});
export type MergeCustomerRequest = z.infer<typeof mergeCustomerSchema>;
