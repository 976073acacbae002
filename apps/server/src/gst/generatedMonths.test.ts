import {isInterStateSupply} from '@counterfoil/domain/billing';
import {getPeriodRange} from '@counterfoil/domain/gstReturns';
import {
  multiplyDecimals,
  subtractDecimals,
  sumDecimals,
} from '@counterfoil/domain/money';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';
import {
  getGstr3bLines,
  getPortalJson,
  getReturn,
} from '../../../../test/support/gstReturns';
import {createGstin, seedGeneratedMonth} from '../../../../test/support/months';
import {startTestServer} from '../../../../test/support/server';

const server = await startTestServer();
afterAll(() => server.close());

/** Sums the named fields of rows. A row with sign -1 is subtracted. */
function sumFields(rows, ...fields) {
  return sumDecimals(
    rows.flatMap(row =>
      fields.map(field =>
        multiplyDecimals(String(row[field] ?? 0), String(row.sign ?? 1)),
      ),
    ),
  );
}

/** Returns the lines that were sent, without cancelled bills. */
function listSentLines({sales, creditNotes}, {from, to}) {
  const findBill = billId => sales.find(({bill}) => bill.id === billId).bill;
  return [
    ...sales.filter(({bill}) => bill.status === 'completed'),
    ...creditNotes.map(note => ({
      ...note,
      sign: -1,
      bill: findBill(note.billId),
    })),
  ]
    .filter(({date}) => date >= from && date <= to)
    .flatMap(({lines, bill, sign}) =>
      lines.map(line => ({
        ...line,
        sign,
        net: subtractDecimals(line.lineTotal, line.taxAmount),
        [isInterStateSupply(bill) ? 'igst' : 'intraStateTax']: line.taxAmount,
      })),
    );
}

function listPortalRateRows({
  b2b = [],
  b2cl = [],
  b2cs = [],
  cdnr = [],
  cdnur = [],
}) {
  const listRates = (documents, sign) =>
    documents.flatMap(({itms}) => itms.map(item => ({...item.itm_det, sign})));
  return [
    ...b2cs,
    ...listRates(
      [...b2b, ...b2cl].flatMap(({inv}) => inv),
      1,
    ),
    ...listRates([...cdnr.flatMap(({nt}) => nt), ...cdnur], -1),
  ];
}

describe.each([
  {seed: 1, period: '2025-11', profile: {}},
  {seed: 2, period: '2025-Q3', profile: {}},
  {
    seed: 3,
    period: '2025-11',
    profile: {state: 'Chandigarh', taxId: createGstin('04')},
  },
])('seed $seed, period $period', ({seed, period, profile}) => {
  const range = getPeriodRange(period);
  let shop,
    recorder,
    sentLines,
    expectedTotals,
    portalJson,
    gstr1,
    gstr3b,
    balances;

  beforeAll(async () => {
    ({shop, recorder} = await seedGeneratedMonth(server, {seed, profile}));
    sentLines = listSentLines(recorder, range);
    expectedTotals = {
      value: sumFields(sentLines, 'net'),
      igst: sumFields(sentLines, 'igst'),
      intraStateTax: sumFields(sentLines, 'intraStateTax'),
    };
    portalJson = await getPortalJson(shop, period);
    ({gstr1} = (await getReturn(shop, period)).regular);
    gstr3b = await getGstr3bLines(shop, period);
    balances = (await shop.owner.get('/accounts/trial-balance', range)).rows;
  });

  function getNetCredit(...accounts) {
    const rows = balances.filter(({account}) => accounts.includes(account));
    return subtractDecimals(
      sumFields(rows, 'credit'),
      sumFields(rows, 'debit'),
    );
  }

  function getUnroundedTotals(rows) {
    return {
      value: sumFields(rows, 'taxableAmount'),
      igst: sumFields(rows, 'igstAmount'),
      intraStateTax: subtractDecimals(
        sumFields(rows, 'cgstAmount', 'sgstAmount'),
        gstr1.roundingDifference,
      ),
    };
  }

  it('gives the tax summary the totals of the bills', async () => {
    const {rows} = await shop.owner.get('/reports/tax-summary', range);

    expect({
      value: sumFields(rows, 'netTaxableAmount'),
      igst: sumFields(rows, 'igstAmount'),
      intraStateTax: sumFields(rows, 'cgstAmount', 'sgstAmount', 'utgstAmount'),
    }).toEqual(expectedTotals);
  });

  it('gives the ledgers the totals of the bills', () => {
    expect({
      value: getNetCredit('sales', 'salesReturns'),
      igst: getNetCredit('outputIgst'),
      intraStateTax: getNetCredit('outputCgst', 'outputSgst', 'outputUtgst'),
    }).toEqual(expectedTotals);
  });

  it('gives GSTR-1 the totals of the bills, plus the stated rounding difference', () => {
    expect(getUnroundedTotals(gstr1.sections)).toEqual(expectedTotals);
  });

  it('gives GSTR-3B the same totals', () => {
    const {taxableSales, exemptSales, nonGstSales} = gstr3b;

    expect(
      getUnroundedTotals([taxableSales, exemptSales, nonGstSales]),
    ).toEqual(expectedTotals);
  });

  it('exports rows that sum to the total on screen', () => {
    const rows = [...listPortalRateRows(portalJson), ...portalJson.nil.inv];

    expect([
      sumFields(rows, 'txval', 'nil_amt', 'expt_amt', 'ngsup_amt'),
      ...['iamt', 'camt', 'samt'].map(field => sumFields(rows, field)),
    ]).toEqual(
      ['taxableAmount', 'igstAmount', 'cgstAmount', 'sgstAmount'].map(field =>
        sumFields([gstr1.total], field),
      ),
    );
  });

  it('rounds by at most one paisa per exported row', () => {
    const paisaCount = Number(
      multiplyDecimals(gstr1.roundingDifference, '100'),
    );

    expect(Math.abs(paisaCount)).toBeLessThanOrEqual(
      listPortalRateRows(portalJson).length,
    );
  });

  it('gives each HSN code the amounts of its lines, within one paisa per row', () => {
    const hsnRows = Object.values(portalJson.hsn).flat();

    expect(sumFields(hsnRows, 'txval')).toBe(expectedTotals.value);
    for (const hsn of new Set(sentLines.map(line => line.hsn))) {
      const rows = hsnRows.filter(row => row.hsn_sc === hsn);
      const lines = sentLines.filter(line => line.hsn === hsn);
      const difference = subtractDecimals(
        sumFields(rows, 'camt', 'samt'),
        sumFields(lines, 'intraStateTax'),
      );
      expect(sumFields(rows, 'txval')).toBe(sumFields(lines, 'net'));
      expect(sumFields(rows, 'iamt')).toBe(sumFields(lines, 'igst'));
      expect(Math.abs(Number(difference))).toBeLessThanOrEqual(
        rows.length / 100,
      );
    }
  });

  it('counts every bill of the period in the document series', () => {
    const bills = recorder.sales
      .filter(({date}) => date >= range.from && date <= range.to)
      .map(({bill}) => bill);
    const [{docs}] = portalJson.doc_issue.doc_det;

    expect(Number(sumFields(docs, 'totnum'))).toBe(bills.length);
    expect(Number(sumFields(docs, 'cancel'))).toBe(
      bills.filter(({status}) => status === 'cancelled').length,
    );
  });

  it('does not take a number that another month used for a gap', async () => {
    expect((await getReturn(shop, period)).findings.numberGap.rows).toEqual([]);
  });

  it('gives GSTR-3B the input credit of the ledgers, within the rounding of its two rows', () => {
    const {igstAmount, cgstAmount} = gstr3b.inputCredit;
    const cgstDifference = sumDecimals([cgstAmount, getNetCredit('inputCgst')]);

    expect(sumDecimals([igstAmount, getNetCredit('inputIgst')])).toBe('0');
    expect(Math.abs(Number(cgstDifference))).toBeLessThanOrEqual(0.005);
  });
});
