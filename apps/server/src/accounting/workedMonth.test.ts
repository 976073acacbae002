import {BOOK_NAMES} from '@counterfoil/domain/accounting';
import {readSheet} from 'read-excel-file/node';
import {afterAll, describe, expect, it} from 'vitest';
import {
  parseCsv,
  readBook,
  readTallyFile,
  seedWorkedMonth,
  sumByKey,
  sumTallyLedgers,
} from '../../../../test/support/months';
import {startTestServer} from '../../../../test/support/server';

const server = await startTestServer();
afterAll(() => server.close());
const month = await seedWorkedMonth(server);

function downloadBook(name, query = {}) {
  return month.shop.owner.get(`/accounts/${name}/export`, {
    ...month.range,
    ...query,
  });
}

/** Maps each row's name to the numeric values of fields. */
function tabulateRows(rows, fields) {
  return Object.fromEntries(
    rows.map(row => [row.name, fields.map(field => Number(row[field]))]),
  );
}

function formatVoucher({date, kind, postings}) {
  const amounts = postings.map(({account, amount}) => `${account} ${amount}`);
  return `${date.slice(8)} ${kind}: ${amounts.join(', ')}`;
}

it('posts each document of the month', async () => {
  const {rows} = await readBook(month, 'day-book');

  expect(rows.map(formatVoucher)).toEqual([
    '01 openingStock: openingStock 2300, openingBalances -2300',
    '01 customerOpening: customers 500, openingBalances -500',
    '02 supplierOpening: openingBalances 1000, suppliers -1000',
    '02 purchase: suppliers -5144, purchases 4800, inputCgst 172, inputSgst 172',
    '03 purchase: suppliers -141600, purchases 120000, inputIgst 21600',
    '03 supplierPayment: suppliers 141600, bank -141600',
    '05 sale: cash 270, sales -254.75, outputCgst -7.625, outputSgst -7.625',
    '06 sale: customers 3110, sales -2900, outputCgst -105, outputSgst -105',
    '07 sale: upi 425, sales -360, outputIgst -64.8, roundOff -0.2',
    '08 sale: cash 18000, card 100000, sales -100000, outputIgst -18000',
    '09 sale: cash 131, sales -125, outputIgst -6.25, roundOff 0.25',
    '10 purchaseReturn: suppliers 1050, purchaseReturns -1000, inputCgst -25, inputSgst -25',
    '12 sale: cash 118, sales -100, outputCgst -9, outputSgst -9',
    '12 cancellation: cash -118, sales 100, outputCgst 9, outputSgst 9',
    '15 creditNote: customers -118, salesReturns 100, outputCgst 9, outputSgst 9',
    '16 creditNote: card -59000, salesReturns 50000, outputIgst 9000',
    '20 sale: cash 200, sales -169.49, outputCgst -15.255, outputSgst -15.255',
    '20 creditNote: cash -100, salesReturns 84.74, outputCgst 7.63, outputSgst 7.63',
    '20 customerPayment: customers -200, cash 200',
    '20 cashIn: cash 500, cashTransfers -500',
    '20 cashOut: cashTransfers 300, cash -300',
    '20 expense: expenses 50, cash -50',
    '20 cashDifference: cash -10, cashDifferences 10',
    '25 customerPayment: customers -2000, upi 2000',
    '26 supplierPayment: suppliers 3000, bank -3000',
  ]);
});

it('closes the trial balance with equal sides', async () => {
  const {rows, totals} = await readBook(month, 'trial-balance');

  expect(sumByKey(rows.map(row => [row.account, row.closing]))).toEqual({
    cash: '18841', // 270 + 18,000 + 131 + 200 − 100 + 200 + 500 − 300 − 50 − 10
    bank: '-144600',
    card: '41000',
    upi: '2425',
    customers: '1292', // 500 + 3,110 − 118 − 200 − 2,000
    suppliers: '-2094', // 1,000 + 5,144 − 1,050 − 3,000
    sales: '-103809.24',
    salesReturns: '50184.74',
    openingStock: '2300',
    purchases: '124800',
    purchaseReturns: '-1000',
    outputCgst: '-111.25', // 7.625 + 105 + 15.255 − 9 − 7.63
    outputSgst: '-111.25',
    outputIgst: '-9071.05', // 64.80 + 18,000 + 6.25 − 9,000
    inputCgst: '147',
    inputSgst: '147',
    inputIgst: '21600',
    expenses: '50',
    cashDifferences: '10',
    roundOff: '0.05',
    cashTransfers: '-200',
    openingBalances: '-1800',
  });
  expect(totals).toMatchObject({
    closingDebit: '262796.79',
    closingCredit: '262796.79',
  });
});

it("runs a customer's balance from what they owed before the period", async () => {
  const {rows, totals, partyName} = await readBook(month, 'ledger', {
    from: '2025-11-10',
    account: 'customers',
    partyId: month.customers.meena.id,
  });

  expect(partyName).toBe('Meena Caterers');
  expect(totals).toEqual({
    opening: '3110',
    debit: '0',
    credit: '2118',
    closing: '992',
  });
  expect(rows).toMatchObject([
    {number: 'CN-A-00001', amount: '-118', balance: '2992'},
    {oppositeAccounts: ['upi'], amount: '-2000', balance: '992'},
  ]);
});

it('totals the purchase register net of returns', async () => {
  const {rows, totals} = await readBook(month, 'purchase-register');

  expect(rows.map(row => row.total)).toEqual(['5144', '141600', '-1050']);
  expect(totals).toEqual({
    netAmount: '123800',
    cgstAmount: '147',
    sgstAmount: '147',
    igstAmount: '21600',
    taxAmount: '21894',
    roundOff: '0',
    total: '145694',
  });
});

it('values stock at the weighted average cost', async () => {
  const {rows, totals} = await readBook(month, 'stock-valuation');

  expect(tabulateRows(rows, ['stockQty', 'unitCost', 'stockValue'])).toEqual({
    'Tea 250 g': [12, 70, 840], // (10 × 60 + 10 × 80) / 20
    Rice: [22.5, 40, 900], // 4 bags of 25 kg, less 25 returned and 52.5 sold
    Television: [2, 40000, 80000],
    Soap: [8, 50, 400],
    Salt: [8, 10, 80],
    Milk: [9, 20, 180],
    Petrol: [9, 90, 810],
  });
  expect(totals).toMatchObject({
    openingValue: '2300',
    purchaseValue: '123800',
    soldValue: '42890.00',
    stockValue: '83210.00',
  });
});

it('gives gross profit by item, net of returns and before tax', async () => {
  const {rows} = await readBook(month, 'profit-by-item');

  expect(
    tabulateRows(rows, ['salesAmount', 'costOfSales', 'grossProfit']),
  ).toEqual({
    'Tea 250 g': [760, 560, 200],
    Rice: [2525, 2100, 425],
    Television: [50000, 40000, 10000],
    Soap: [169.5, 100, 69.5],
    Salt: [40, 20, 20],
    Milk: [30, 20, 10],
    Petrol: [100, 90, 10],
  });
});

it('gives gross profit by month', async () => {
  const {rows} = await readBook(month, 'profit-by-period', {period: 'month'});

  expect(rows).toEqual([
    {
      periodStart: '2025-11-01',
      salesAmount: '53624.5',
      costOfSales: '42890',
      grossProfit: '10734.5',
    },
  ]);
});

describe('spreadsheets', () => {
  it('writes a sales register row with its GSTIN and tax parts', async () => {
    expect(parseCsv(await downloadBook('sales-register'))[2]).toEqual({
      Date: '2025-11-07',
      Type: 'Sale',
      Number: 'INV-A-00003',
      Party: 'Mysuru Mart',
      GSTIN: month.customers.mysuru.taxId,
      'Place of supply': '29-Karnataka',
      Value: '360.00',
      CGST: '0.00',
      'SGST/UTGST': '0.00',
      IGST: '64.80',
      'Total tax': '64.80',
      'Round off': '0.20',
      Total: '425.00',
    });
  });

  it.each(BOOK_NAMES)('writes the same %s as CSV and as XLSX', async name => {
    const parseCell = text => {
      if (/^\d{4}-\d\d-\d\d$/.test(text)) {
        return new Date(text);
      }
      return /^-?[\d.]+$/.test(text) ? Number(text) : text || null;
    };
    const csvRows = parseCsv(await downloadBook(name));
    const [header, ...rows] = await readSheet(
      await downloadBook(name, {format: 'xlsx'}),
    );

    expect(header).toEqual(Object.keys(csvRows[0]));
    expect(rows).toEqual(csvRows.map(row => Object.values(row).map(parseCell)));
  });
});

describe('Tally XML', () => {
  it('writes a sale with rounded halves and the surplus paisa in Round Off', async () => {
    const vouchers = await readTallyFile(month, 'vouchers');

    expect(
      vouchers.find(({VOUCHERNUMBER}) => VOUCHERNUMBER === 'INV-A-00001'),
    ).toEqual({
      '@REMOTEID': month.recorder.sales[0].bill.id,
      '@VCHTYPE': 'Sales',
      '@ACTION': 'Create',
      '@OBJVIEW': 'Accounting Voucher View',
      DATE: '20251105',
      EFFECTIVEDATE: '20251105',
      VOUCHERTYPENAME: 'Sales',
      VOUCHERNUMBER: 'INV-A-00001',
      REFERENCE: 'INV-A-00001',
      PARTYLEDGERNAME: 'Cash',
      NARRATION: 'Sale, INV-A-00001',
      STATENAME: 'Tamil Nadu',
      PLACEOFSUPPLY: 'Tamil Nadu',
      'ALLLEDGERENTRIES.LIST': [
        {LEDGERNAME: 'Cash', ISDEEMEDPOSITIVE: 'Yes', AMOUNT: '-270.00'},
        {LEDGERNAME: 'Sales', ISDEEMEDPOSITIVE: 'No', AMOUNT: '254.75'},
        {LEDGERNAME: 'Output CGST', ISDEEMEDPOSITIVE: 'No', AMOUNT: '7.63'},
        {LEDGERNAME: 'Output SGST', ISDEEMEDPOSITIVE: 'No', AMOUNT: '7.63'},
        {LEDGERNAME: 'Round Off', ISDEEMEDPOSITIVE: 'Yes', AMOUNT: '-0.01'},
      ],
    });
  });

  it('files tax ledgers under their duty head, and parties with their GSTIN', async () => {
    const ledgers = await readTallyFile(month, 'masters');
    const findLedger = name => ledgers.find(({NAME}) => NAME.startsWith(name));

    expect(findLedger('Output SGST')).toMatchObject({
      TAXTYPE: 'GST',
      GSTDUTYHEAD: 'SGST/UTGST',
    });
    expect(findLedger('Kaveri Traders')).toMatchObject({
      PARENT: 'Sundry Creditors',
      PARTYGSTIN: month.suppliers.kaveri.taxId,
    });
  });

  it('carries the closing balances into the next month in one journal', async () => {
    const vouchers = await readTallyFile(month, 'opening-balances', {
      from: '2025-12-01',
      to: '2025-12-31',
    });
    const suffix = month.customers.meena.id.slice(-6).toUpperCase();

    expect(vouchers).toMatchObject([{DATE: '20251201'}]);
    expect(sumTallyLedgers(vouchers)).toMatchObject({
      Cash: '18841',
      [`Meena Caterers (${suffix})`]: '992',
    });
    expect(sumTallyLedgers(vouchers)).not.toHaveProperty('Customers');
  });
});
