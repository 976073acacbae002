import {describe, expect, it} from 'vitest';
import {buildCreditNotePush} from '../../../../test/support/buildCreditNotePush';
import {
  buildBillWithLines,
  buildCustomer,
  buildStore,
} from '../../../../test/support/builders';
import {
  calculateSettlement,
  getBillPaymentFields,
  getExchangeRefunds,
} from '../cart';
import {
  describeBill,
  describeCreditNote,
  describeQuotation,
} from './describeSale';
import {describeRefunds, describeSettlement} from './describeTotals';
import {documentContentSchema} from './documentContent';
import {formatDocumentText} from './layoutNarrow';

const TIME_ZONE = 'Asia/Kolkata';
const STORE_GSTIN = '33AAACH7409R1Z8';
const KARNATAKA_BUYER = buildCustomer({
  name: 'Sharma Traders',
  address: '22 Avenue Road\nBengaluru',
  taxId: '29AAGCB7383J1Z4',
});
const EXEMPT_LINE = {taxPercent: '0', zeroTaxKind: 'exempt', hsn: '1701'};

function buildBill({store = {}, ...overrides} = {}) {
  return buildBillWithLines({
    store: buildStore({taxId: STORE_GSTIN, ...store}),
    billNo: 'INV-A-00042',
    createdAt: '2027-01-07T19:00:00.000Z',
    ...overrides,
  });
}

function formatBill(overrides) {
  return formatDocumentText(describeBill(buildBill(overrides), TIME_ZONE));
}

it('states a walk-in sale in full, in the time zone of the store', () => {
  expect(formatBill({lines: [{unitPrice: '100', hsn: '0902'}]})).toBe(
    `Test Stores
Tamil Nadu
GSTIN: 33AAACH7409R1Z8
Tax Invoice

Bill no: INV-A-00042
Date: 8 Jan 2027, 12:30 AM
Reverse charge: No

Tea 250 g
1 pcs x 100.00: 100.00
GST 18%, HSN 0902

Total before tax: 84.75
CGST 9%: 7.625
SGST 9%: 7.625
Total: ₹100.00

Paid in cash: 100.00

Thank you!`,
  );
});

it.each([
  ['a regular store without a GSTIN', 'Tax Invoice', {store: {taxId: null}}],
  ['exempt lines only', 'Bill of Supply', {lines: [EXEMPT_LINE]}],
  [
    'mixed lines and an unregistered buyer',
    'Invoice-cum-Bill of Supply',
    {lines: [{}, EXEMPT_LINE]},
  ],
  [
    'mixed lines and a registered buyer',
    'Tax Invoice',
    {lines: [{}, EXEMPT_LINE], customer: KARNATAKA_BUYER},
  ],
])('titles a bill with %s "%s"', (_case, title, overrides) => {
  expect(describeBill(buildBill(overrides), TIME_ZONE).title).toBe(title);
});

describe('tax', () => {
  it('gives a composition store the required declaration and no tax', () => {
    const text = formatBill({
      store: {registration: 'composition'},
      lines: [{taxPercent: '0', hsn: '0902'}],
    });

    expect(text).toContain(
      `GSTIN: ${STORE_GSTIN}\nBill of Supply\nComposition taxable person, not eligible to collect tax on supplies`,
    );
    expect(text).toContain('118.00\nHSN 0902\n\nTotal: ₹118.00');
  });

  it('shows no GST field for an unregistered store', () => {
    const text = formatBill({
      store: {registration: 'unregistered'},
      lines: [EXEMPT_LINE],
    });

    expect(text).toContain('\nInvoice\n');
    expect(text).not.toMatch(/GST|HSN|Exempt|tax/i);
  });

  it('shows plain tax by rate outside India', () => {
    const text = formatBill({
      store: {currency: 'USD', state: 'Oregon', taxId: '93-1234567'},
      lines: [{hsn: '0902', mrp: '120'}],
    });

    expect(text).toContain('Tax ID: 93-1234567\nInvoice\n');
    expect(text).toContain('Tax 18%: 18.00\nTotal: $118.00');
    expect(text).not.toMatch(/GST|HSN|MRP|supply|Reverse/);
  });

  it('shows IGST, the buyer and the place of supply on an inter-state sale', () => {
    const text = formatBill({customer: KARNATAKA_BUYER});

    expect(text).toContain('Place of supply: Karnataka (29)');
    expect(text).toContain(
      'Customer: Sharma Traders\n22 Avenue Road, Bengaluru\nGSTIN: 29AAGCB7383J1Z4',
    );
    expect(text).toContain('100.00\nIGST 18%: 18.00\nTotal');
  });

  it('shows UTGST in a union territory', () => {
    expect(formatBill({store: {state: 'Chandigarh', taxId: null}})).toContain(
      'CGST 9%: 9.00\nUTGST 9%: 9.00',
    );
  });

  it('shows the taxable value of each of several rates', () => {
    expect(
      formatBill({lines: [{}, {unitPrice: '210', taxPercent: '5'}]}),
    ).toContain(
      'CGST 2.5% on 200.00: 5.00\nSGST 2.5% on 200.00: 5.00\nCGST 9% on 100.00: 9.00',
    );
  });
});

describe('amounts', () => {
  it('shows the discount, the round-off and the saving against MRP', () => {
    const text = formatBill({
      lines: [
        {
          qty: '3',
          unitPrice: '99.99',
          mrp: '110',
          taxPercent: '5',
          discountPercent: '10',
        },
      ],
    });

    expect(text).toContain('3 pcs x 99.99: 269.97\nMRP 110.00, Discount 30.00');
    expect(text).toContain('Round off: 0.03\nTotal: ₹270.00');
    expect(text).toContain('Total discount: 30.00\nYou saved: 60.03');
  });

  it("counts a line's share of the bill discount as its discount", () => {
    expect(formatBill({lines: [{billDiscountAmount: '18.00'}]})).toContain(
      '1 pcs x 118.00: 100.00\nDiscount 18.00',
    );
  });

  it('shows each part of a split payment, and the change', () => {
    const payments = [
      {mode: 'cash', amount: '18.00'},
      {mode: 'upi', amount: '60.00'},
      {mode: 'credit', amount: '40.00'},
    ];

    expect(formatBill({payments, cashTendered: '20'})).toContain(
      'Paid in cash: 18.00\nPaid by UPI: 60.00\nDue on credit: 40.00\nCash received: 20.00\nChange: 2.00',
    );
  });
});

it.each([
  [{unit: 'carton', packSize: '48'}, '48 per carton'],
  [
    {batches: [{batchNo: 'B7', expiryDate: '2027-06-30', qty: '1'}]},
    'Batch B7, expires 30 Jun 2027',
  ],
  [{serialNumbers: ['490154203237518']}, 'Serial no. 490154203237518'],
  [{warrantyMonths: 12}, 'Warranty until 8 Jan 2028'],
])('notes %j under its line', (line, note) => {
  expect(formatBill({lines: [line]})).toContain(note);
});

it('marks a cancelled bill, which gives no warranty', () => {
  const text = formatBill({status: 'cancelled', lines: [{warrantyMonths: 12}]});

  expect(text).toContain('*** CANCELLED ***');
  expect(text).not.toContain('Warranty');
});

it('states the original bill, the tax credited and the refund on a credit note', () => {
  const bill = buildBill({
    lines: [
      {unitPrice: '600', taxPercent: '5', billDiscountAmount: '60.00'},
      {unitPrice: '400', taxPercent: '5', billDiscountAmount: '40.00'},
    ],
  });
  const {creditNotes} = buildCreditNotePush(
    {bill, lines: bill.lines},
    {lineIndex: 1},
  );

  const text = formatDocumentText(
    describeCreditNote(creditNotes[0], bill, TIME_ZONE),
  );

  expect(text).toContain('\nCredit Note\n');
  expect(text).toContain('Against bill: INV-A-00042\nBill date: 8 Jan 2027');
  expect(text).toContain(
    'CGST 2.5%: 8.57\nSGST 2.5%: 8.57\nTotal: ₹360.00\n\nRefunded in cash: 360.00',
  );
});

it('gives a quotation no bill number or payment', () => {
  const content = describeQuotation(
    {...buildBill(), name: 'Wedding order'},
    TIME_ZONE,
  );

  const text = formatDocumentText(documentContentSchema.parse(content));

  expect(text).toContain('Quotation\n\nReference: Wedding order');
  expect(text).toContain('Total: ₹118.00\n\nThis is not a bill.');
  expect(text).not.toContain('INV-A-00042');
});

describe('an exchange for a bill of 100', () => {
  const formatRows = rows =>
    rows.map(({label, value}) => `${label} ${value}`).join(', ');

  it.each([
    ['100', 'cash', {}, 'Paid by exchange 100.00'],
    ['70', 'upi', {}, 'Paid by exchange 70.00, Paid by UPI 30.00'],
    [
      '70',
      'cash',
      {cash: '50'},
      'Paid by exchange 70.00, Paid in cash 30.00, Cash received 50.00, Change 20.00',
    ],
  ])(
    'prints a return of %s and a payment by %s %j',
    (returnTotal, mode, amounts, expected) => {
      const bill = {
        ...buildBill({lines: [{unitPrice: '100'}]}),
        ...getBillPaymentFields(
          calculateSettlement('100', returnTotal, {mode, amounts}),
        ),
      };

      expect(formatRows(describeSettlement(bill))).toBe(expected);
    },
  );

  it('prints only the difference as a cash refund', () => {
    const refunds = getExchangeRefunds(
      [{mode: 'cash', amount: '130'}],
      calculateSettlement('100', '130', {mode: 'cash', amounts: {}}),
    );

    expect(formatRows(describeRefunds(refunds, 'INR'))).toBe(
      'Used in exchange 100.00, Refunded in cash 30.00',
    );
  });
});
