import {describe, expect, it} from 'vitest';
import {documentContentSchema, formatDocumentText} from '../receipt';
import {
  describePaymentReceipt,
  describeStatement,
  listLedgerEntries,
  sumStatement,
  truncateStatement,
} from '.';

const store = {
  name: 'Test Stores',
  state: 'Tamil Nadu',
  currency: 'INR',
  timeZone: 'Asia/Kolkata',
};
const customer = {name: 'Asha Raman'};
const payment = {
  id: '01943f2a-0000-7000-8000-0000a1b2c3d4',
  kind: 'payment',
  date: '2027-01-07',
  createdAt: '2027-01-06T19:00:00.000Z',
  paymentMode: 'upi',
  amount: '-200.50',
  balance: '399.50',
};
const statement = {
  from: '2027-01-01',
  to: '2027-01-31',
  openingBalance: '100.00',
  entries: [
    {
      kind: 'sale',
      date: '2027-01-02',
      documentNo: 'INV-A-00001',
      amount: '500.00',
      balance: '600.00',
    },
    payment,
  ],
  closingBalance: '399.50',
  isTruncated: false,
};

describe('listLedgerEntries', () => {
  const bill = {
    status: 'completed',
    paymentMode: 'credit',
    grandTotal: '500.00',
    createdAt: '2027-01-05T10:00:00.000Z',
  };
  const listEntries = records =>
    listLedgerEntries(
      {bills: [], creditNotes: [], customerEntries: [], ...records},
      store.timeZone,
    );

  it('omits cash bills, cancelled bills and cash refunds', () => {
    expect(
      listEntries({
        bills: [
          {...bill, paymentMode: 'cash'},
          {...bill, status: 'cancelled'},
        ],
        creditNotes: [{refunds: [{mode: 'cash', amount: '10.00'}]}],
      }),
    ).toEqual([]);
  });

  it('lists the credit part of a bill and of a refund, newest first', () => {
    const payments = [
      {mode: 'cash', amount: '200.00'},
      {mode: 'credit', amount: '300.00'},
    ];
    expect(
      listEntries({
        bills: [{...bill, payments}],
        creditNotes: [{refunds: payments, createdAt: payment.createdAt}],
      }),
    ).toMatchObject([
      {kind: 'return', amount: '-300'},
      {kind: 'sale', amount: '300.00'},
    ]);
  });

  it("dates a payment in the store's time zone", () => {
    expect(
      listEntries({customerEntries: [{...payment, amount: '20'}]}),
    ).toMatchObject([{date: '2027-01-07', amount: '-20'}]);
  });
});

describe('statement', () => {
  it('sums debits and credits', () => {
    expect(sumStatement(statement)).toEqual({
      debit: '500.00',
      credit: '200.50',
    });
  });

  it('is not truncated at exactly maxEntryCount entries', () => {
    expect(truncateStatement(statement, 2)).toBe(statement);
  });

  it('brings truncated entries forward', () => {
    expect(truncateStatement(statement, 1)).toEqual({
      ...statement,
      from: '2027-01-07',
      openingBalance: '600.00',
      entries: [payment],
      isTruncated: true,
    });
  });

  it('reads as a message with a running balance', () => {
    const text = formatDocumentText(
      describeStatement(statement, customer, store),
    );
    expect(text.split('\n').slice(-10)).toEqual([
      'Brought forward: 100.00',
      'Bill INV-A-00001',
      '2 Jan 2027, +500.00, balance: 600.00',
      'Payment R-A1B2C3D4',
      '7 Jan 2027, -200.50, balance: 399.50',
      'UPI',
      '',
      'Total debit: 500.00',
      'Total credit: 200.50',
      'Balance due: ₹399.50',
    ]);
  });
});

describe('describePaymentReceipt', () => {
  it.each([
    ['399.50', 'Received: ₹200.50\nBalance due: ₹399.50'],
    ['-50.00', 'Received: ₹200.50\nAdvance: ₹50.00'],
    [undefined, 'Received: ₹200.50'],
  ])('states the balance %s', (balance, expectedAmounts) => {
    const content = documentContentSchema.parse(
      describePaymentReceipt({...payment, balance}, customer, store),
    );
    expect(formatDocumentText(content).split('\n\n').at(-1)).toBe(
      expectedAmounts,
    );
  });
});
