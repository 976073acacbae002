/** The columns of counterRecordSchema. */
export const COUNTER_RECORD_COLUMNS = {
  id: 'uuid',
  counterId: 'uuid',
  shiftId: 'uuid',
  createdBy: 'uuid',
  createdAt: 'timestamptz',
};

export const ARRIVAL_COLUMNS = {
  uploadedBy: 'uuid',
  receivedAt: 'timestamptz',
  businessDate: 'date',
};

/** The pushed columns that bills and credit notes share. */
export const DOCUMENT_COLUMNS = {
  ...COUNTER_RECORD_COLUMNS,
  customerId: 'uuid',
  subtotal: 'numeric',
  taxTotal: 'numeric',
  roundOff: 'numeric',
  grandTotal: 'numeric',
};

/** The columns that the server derives for a bill or a credit note. */
export const DERIVED_DOCUMENT_COLUMNS = {
  ...ARRIVAL_COLUMNS,
  changedAt: 'timestamptz',
  creditAmount: 'numeric',
};

/** The columns that bill lines and credit note lines share. */
export const DOCUMENT_LINE_COLUMNS = {
  id: 'uuid',
  itemId: 'uuid',
  name: 'text',
  unit: 'text',
  qty: 'numeric',
  taxPercent: 'numeric',
  taxAmount: 'numeric',
  lineTotal: 'numeric',
  hsn: 'text',
  zeroTaxKind: 'text',
  stockTracking: 'text',
  packSize: 'numeric',
  batches: 'jsonb',
  serialNumbers: 'jsonb',
};
