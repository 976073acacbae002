import * as z from 'zod';
import {documentNumberSchema, hsnSchema} from '../schemas';
import {createTextSchema, idSchema} from '../validation';
import {PERIOD_STATUSES, returnPeriodSchema} from './period';

/** The sections of GSTR-1 that list each document, under the portal's keys. */
export const DOCUMENT_SECTIONS = ['b2b', 'b2cl', 'cdnr', 'cdnur'] as const;
export type DocumentSection = (typeof DOCUMENT_SECTIONS)[number];

/** Every line of a bill or credit note is in exactly one of these. */
export const SUPPLY_SECTIONS = [
  'b2b',
  'b2cl',
  'b2cs',
  'nil',
  'cdnr',
  'cdnur',
] as const;
export type SupplySection = (typeof SUPPLY_SECTIONS)[number];

/** The lines of GSTR-3B in its tables 3.1, 3.2, 4, 5 and 6.1. */
export const GSTR3B_LINES = {
  sales: ['taxableSales', 'exemptSales', 'nonGstSales'],
  interStateSales: ['interStateUnregistered'],
  inputCredit: ['purchases', 'purchaseReturns', 'inputCredit'],
  untaxedPurchases: [
    'exemptInterState',
    'exemptIntraState',
    'nonGstInterState',
    'nonGstIntraState',
  ],
  payment: [
    'liability',
    'paidByIgst',
    'paidByCgst',
    'paidBySgst',
    'cash',
    'unusedCredit',
  ],
} as const;

export const periodQuerySchema = z.object({period: returnPeriodSchema});

const decimalSchema = z.string();

/** Amounts with 2 decimal places. sgstAmount also stands for UTGST. */
const taxAmountsSchema = z.object({
  taxableAmount: decimalSchema,
  igstAmount: decimalSchema,
  cgstAmount: decimalSchema,
  sgstAmount: decimalSchema,
});
export type TaxAmounts = z.infer<typeof taxAmountsSchema>;

export const TAX_AMOUNT_KEYS = taxAmountsSchema.keyof().options;

const rateRowSchema = taxAmountsSchema.extend({taxPercent: decimalSchema});
export type RateRow = z.infer<typeof rateRowSchema>;

const b2csRowSchema = rateRowSchema.extend({
  placeOfSupply: z.string(),
  isInterState: z.boolean(),
});
export type B2csRow = z.infer<typeof b2csRowSchema>;

const nilRowSchema = z.object({
  supplyType: z.enum(['INTRB2B', 'INTRAB2B', 'INTRB2C', 'INTRAB2C']),
  nilRated: decimalSchema,
  exempt: decimalSchema,
  nonGst: decimalSchema,
});
export type NilRow = z.infer<typeof nilRowSchema>;

const hsnRowSchema = rateRowSchema.extend({
  /** Null when neither the line nor its item has one. Exports omit such a row. */
  hsn: z.string().nullable(),
  /** The offline tool's label, such as "KGS-KILOGRAMS". */
  unitLabel: z.string(),
  qty: decimalSchema,
});
export type HsnRow = z.infer<typeof hsnRowSchema>;

const numberRangeSchema = z.object({
  isCreditNote: z.boolean(),
  firstNumber: documentNumberSchema,
  lastNumber: documentNumberSchema,
});

/** A run of consecutive document numbers. */
const seriesRowSchema = numberRangeSchema.extend({
  totalCount: z.int(),
  cancelledCount: z.int(),
});
export type SeriesRow = z.infer<typeof seriesRowSchema>;

/** Credit notes are negative. */
const sectionTotalSchema = taxAmountsSchema.extend({
  section: z.enum(SUPPLY_SECTIONS),
  /** Documents in a document section, else rows. */
  recordCount: z.int(),
});
export type SectionTotal = z.infer<typeof sectionTotalSchema>;

const gstr1Schema = z.object({
  sections: z.array(sectionTotalSchema),
  total: taxAmountsSchema,
  /** The tax in total minus the tax on the documents. It comes from rounding both halves of each row. */
  roundingDifference: decimalSchema,
  b2cs: z.array(b2csRowSchema),
  nil: z.array(nilRowSchema),
  hsnB2b: z.array(hsnRowSchema),
  hsnB2c: z.array(hsnRowSchema),
  series: z.array(seriesRowSchema),
});
export type Gstr1 = z.infer<typeof gstr1Schema>;

/** An amount is absent where the form has no box for it. */
const gstr3bRowSchema = taxAmountsSchema.partial().extend({
  line: z.enum(Object.values(GSTR3B_LINES).flat()),
  placeOfSupply: z.string().optional(),
});
export type Gstr3bRow = z.infer<typeof gstr3bRowSchema>;

const turnoverSchema = z.object({
  sales: decimalSchema,
  returns: decimalSchema,
  /** The net sales of items marked nil-rated, exempt or non-GST. */
  untaxed: decimalSchema,
});
export type Turnover = z.infer<typeof turnoverSchema>;

const documentSchema = z.object({
  id: z.string(),
  isCreditNote: z.boolean(),
  number: z.string(),
  businessDate: z.string(),
  createdAt: z.string(),
  buyerName: z.string().nullable(),
  grandTotal: decimalSchema,
});

/** A bill or credit note of a document section. Its amounts are positive. */
export const sectionDocumentSchema = documentSchema.extend({
  buyerGstin: z.string().nullable(),
  placeOfSupply: z.string(),
  isInterState: z.boolean(),
  rates: z.array(rateRowSchema),
});
export type SectionDocument = z.infer<typeof sectionDocumentSchema>;

/** A document that arrived after the return for its date was filed. */
export const lateDocumentSchema = documentSchema.extend({
  taxTotal: decimalSchema,
  receivedAt: z.string(),
  /** The later period that reported it. Null while it is not yet filed. */
  filedPeriod: z.string().nullable(),
});
export type LateDocument = z.infer<typeof lateDocumentSchema>;

const numberGapSchema = numberRangeSchema.extend({numberCount: z.number()});
export type NumberGap = z.infer<typeof numberGapSchema>;

const recordSchema = z.object({id: z.string(), name: z.string()});

function createFindingSchema<Row extends z.ZodType>(
  rowSchema: Row,
): z.ZodObject<{count: z.ZodInt; rows: z.ZodArray<Row>}> {
  return z.object({count: z.int(), rows: z.array(rowSchema)});
}

/** What would make the return wrong. Each kind has its full count and its first rows. */
const findingsSchema = z.object({
  storeGstin: createFindingSchema(z.object({taxId: z.string().nullable()})),
  unsyncedCounter: createFindingSchema(
    recordSchema.extend({lastSeenAt: z.string()}),
  ),
  numberGap: createFindingSchema(numberGapSchema),
  duplicateNumber: createFindingSchema(z.object({number: z.string()})),
  buyerGstin: createFindingSchema(
    z.object({
      customerId: z.string(),
      name: z.string(),
      taxId: z.string(),
    }),
  ),
  missingHsn: createFindingSchema(
    recordSchema.extend({taxableAmount: decimalSchema}),
  ),
  unsupportedRate: createFindingSchema(
    z.object({
      billId: z.string(),
      number: z.string(),
      taxPercent: decimalSchema,
    }),
  ),
  otherSeller: createFindingSchema(
    z.object({
      billId: z.string(),
      state: z.string(),
      taxId: z.string().nullable(),
    }),
  ),
  supplierGstin: createFindingSchema(
    recordSchema.extend({taxAmount: decimalSchema}),
  ),
});
export type Findings = z.infer<typeof findingsSchema>;
export type FindingKind = keyof Findings;
export type FindingRow<Kind extends FindingKind> =
  Findings[Kind]['rows'][number];

const outdatedDownloadSchema = z.object({
  downloadedAt: z.string(),
  /** The bills that the download has as sales. */
  cancelledBills: createFindingSchema(
    documentSchema.pick({id: true, number: true}),
  ),
});
export type OutdatedDownload = z.infer<typeof outdatedDownloadSchema>;

export const gstReturnSchema = z.object({
  period: z.string(),
  status: z.enum(PERIOD_STATUSES),
  /** The store's GSTIN, if it is valid and of the store's state. */
  gstin: z.string().nullable(),
  lockedThrough: z.string().nullable(),
  /** The lock that covers the period. It can be a longer or later period's. */
  filing: z
    .object({period: z.string(), lockedAt: z.string(), lockedBy: z.string()})
    .nullable(),
  lateDocumentCount: z.int(),
  /** Null unless the store is regular, or was when it made a bill of the period. */
  regular: z
    .object({gstr1: gstr1Schema, gstr3b: z.array(gstr3bRowSchema)})
    .nullable(),
  /** Likewise, for the composition scheme. */
  composition: turnoverSchema.nullable(),
  /** Set while GSTR-1 differs from its last download, also after the lock. */
  outdatedDownload: outdatedDownloadSchema.nullable(),
  /** Null once the period is locked. */
  findings: findingsSchema.partial().nullable(),
});
export type GstReturn = z.infer<typeof gstReturnSchema>;

/** The return as it was between the arrival of one document and the next. */
export const returnVersionSchema = z.object({
  lastReceivedAt: z.string(),
  receivedThrough: z.string(),
  documentCount: z.int(),
  taxableAmount: decimalSchema,
  taxAmount: decimalSchema,
});
export type ReturnVersion = z.infer<typeof returnVersionSchema>;

export const lockPeriodSchema = periodQuerySchema.extend({
  receivedThrough: z.iso
    .datetime({precision: 6})
    .startsWith('2')
    .optional()
    .meta({
      description:
        'From the version that was filed. It defaults to the present.',
      examples: ['2025-12-05T06:30:00.000000Z'],
    }),
});
export type LockPeriodRequest = z.infer<typeof lockPeriodSchema>;

export const hsnCorrectionSchema = periodQuerySchema.extend({
  itemId: idSchema,
  hsn: hsnSchema,
});
export type HsnCorrection = z.infer<typeof hsnCorrectionSchema>;

export const voidGapSchema = numberRangeSchema.extend({
  period: returnPeriodSchema,
  reason: createTextSchema(200).min(1),
});
export type VoidGapRequest = z.infer<typeof voidGapSchema>;
