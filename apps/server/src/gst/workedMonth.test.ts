import {afterAll, expect, it} from 'vitest';
import {
  getGstr3bLines,
  getPortalJson,
  getReturn,
  NOVEMBER,
  readZipTexts,
} from '../../../../test/support/gstReturns';
import {seedWorkedMonth} from '../../../../test/support/months';
import {startTestServer} from '../../../../test/support/server';

const server = await startTestServer();
afterAll(() => server.close());

// The figures of each document are in seedWorkedMonth.
const {shop, customers} = await seedWorkedMonth(server);
const {meena, mysuru} = customers;
const portalJson = await getPortalJson(shop);

const REGULAR_B2B = {rchrg: 'N', inv_typ: 'R'};

function buildIntraStateTax(rt, txval, halfAmount) {
  return {rt, txval, camt: halfAmount, samt: halfAmount, csamt: 0};
}

function buildInterStateTax(rt, txval, iamt) {
  return {rt, txval, iamt, csamt: 0};
}

function buildItems(...details) {
  return details.map((detail, index) => ({num: index + 1, itm_det: detail}));
}

function buildHsnRows(...rows) {
  return rows.map(([hsn, uqc, qty, rt, txval, iamt, halfAmount], index) => ({
    num: index + 1,
    hsn_sc: hsn,
    uqc,
    qty,
    iamt,
    ...buildIntraStateTax(rt, txval, halfAmount),
  }));
}

function buildTaxes(igstAmount, halfAmount) {
  return {igstAmount, cgstAmount: halfAmount, sgstAmount: halfAmount};
}

it('writes the header of the portal file', () => {
  expect(portalJson).toMatchObject({
    gstin: shop.store.taxId,
    fp: '112025',
    version: 'GST3.2.4',
    hash: 'hash',
  });
});

it('lists each bill to a registered buyer in b2b, with one item per rate', () => {
  expect(portalJson.b2b).toEqual([
    {
      ctin: mysuru.taxId,
      inv: [
        {
          ...REGULAR_B2B,
          inum: 'INV-A-00003',
          idt: '07-11-2025',
          val: 425,
          pos: '29',
          itms: buildItems(buildInterStateTax(18, 360, 64.8)),
        },
      ],
    },
    {
      ctin: meena.taxId,
      inv: [
        {
          ...REGULAR_B2B,
          inum: 'INV-A-00002',
          idt: '06-11-2025',
          val: 3110,
          pos: '33',
          itms: buildItems(
            buildIntraStateTax(5, 2400, 60),
            buildIntraStateTax(18, 500, 45),
          ),
        },
      ],
    },
  ]);
});

it('lists the inter-state bill above ₹1,00,000 in b2cl', () => {
  expect(portalJson.b2cl).toEqual([
    {
      pos: '32',
      inv: [
        {
          inum: 'INV-A-00004',
          idt: '08-11-2025',
          val: 118000,
          itms: buildItems(buildInterStateTax(18, 100000, 18000)),
        },
      ],
    },
  ]);
});

it('sums the other bills in b2cs, less their credit notes and without the cancelled bill', () => {
  expect(portalJson.b2cs).toEqual([
    {
      sply_ty: 'INTER',
      typ: 'OE',
      pos: '32',
      ...buildInterStateTax(5, 125, 6.25),
    },
    // Value 84.75 + 169.49 − 84.74; tax 15.25 + 30.51 − 15.26 = 30.50.
    {
      sply_ty: 'INTRA',
      typ: 'OE',
      pos: '33',
      ...buildIntraStateTax(18, 169.5, 15.25),
    },
  ]);
});

it('lists the credit note of a B2B bill in cdnr', () => {
  expect(portalJson.cdnr).toEqual([
    {
      ctin: meena.taxId,
      nt: [
        {
          ...REGULAR_B2B,
          ntty: 'C',
          nt_num: 'CN-A-00001',
          nt_dt: '15-11-2025',
          val: 118,
          pos: '33',
          itms: buildItems(buildIntraStateTax(18, 100, 9)),
        },
      ],
    },
  ]);
});

it('lists the credit note of a B2CL bill in cdnur, although its own total is below ₹1,00,000', () => {
  expect(portalJson.cdnur).toEqual([
    {
      typ: 'B2CL',
      ntty: 'C',
      nt_num: 'CN-A-00002',
      nt_dt: '16-11-2025',
      val: 59000,
      pos: '32',
      itms: buildItems(buildInterStateTax(18, 50000, 9000)),
    },
  ]);
});

it('separates nil-rated, exempt and non-GST sales', () => {
  expect(portalJson.nil).toEqual({
    inv: [{sply_ty: 'INTRAB2C', nil_amt: 40, expt_amt: 30, ngsup_amt: 100}],
  });
});

it('sums the lines by HSN code less returns, with packs in the unit of their contents', () => {
  expect(portalJson.hsn).toEqual({
    hsn_b2b: buildHsnRows(
      // Qty 5 + 4 − 1; value 500 + 360 − 100; each half (90 − 18) / 2.
      ['0902', 'PCS', 8, 18, 760, 64.8, 36],
      ['1006', 'KGS', 50, 5, 2400, 0, 60],
    ),
    hsn_b2c: buildHsnRows(
      ['0401', 'LTR', 1, 0, 30, 0, 0],
      ['1006', 'KGS', 2.5, 5, 125, 6.25, 0],
      ['2501', 'PCS', 2, 0, 40, 0, 0],
      ['2710', 'LTR', 1, 0, 100, 0, 0],
      ['3401', 'PCS', 2, 18, 169.5, 0, 15.25],
      ['8528', 'PCS', 1, 18, 50000, 9000, 0],
    ),
  });
});

it('counts the issued and the cancelled numbers of each series', () => {
  expect(portalJson.doc_issue.doc_det).toEqual([
    {
      doc_num: 1,
      doc_typ: 'Invoices for outward supply',
      docs: [
        {
          num: 1,
          from: 'INV-A-00001',
          to: 'INV-A-00007',
          totnum: 7,
          cancel: 1,
          net_issue: 6,
        },
      ],
    },
    {
      doc_num: 5,
      doc_typ: 'Credit Note',
      docs: [
        {
          num: 1,
          from: 'CN-A-00001',
          to: 'CN-A-00003',
          totnum: 3,
          cancel: 0,
          net_issue: 3,
        },
      ],
    },
  ]);
});

it('writes the same return as the CSV files of the offline tool', async () => {
  const files = readZipTexts(
    await shop.owner.get('/gst/export', {period: NOVEMBER, format: 'csv'}),
  );
  const joinLines = (...lines) => `${lines.join('\r\n')}\r\n`;
  const hsnHeader =
    'HSN,Description,UQC,Total Quantity,Total Value,Taxable Value,Integrated Tax Amount,Central Tax Amount,State/UT Tax Amount,Cess Amount,Rate';

  expect(files).toEqual({
    'b2b,sez,de.csv': joinLines(
      'GSTIN/UIN of Recipient,Receiver Name,Invoice Number,Invoice date,Invoice Value,Place Of Supply,Reverse Charge,Applicable % of Tax Rate,Invoice Type,E-Commerce GSTIN,Rate,Taxable Value,Cess Amount',
      `${mysuru.taxId},Mysuru Mart,INV-A-00003,07-Nov-25,425.00,29-Karnataka,N,,Regular B2B,,18,360.00,`,
      `${meena.taxId},Meena Caterers,INV-A-00002,06-Nov-25,3110.00,33-Tamil Nadu,N,,Regular B2B,,5,2400.00,`,
      `${meena.taxId},Meena Caterers,INV-A-00002,06-Nov-25,3110.00,33-Tamil Nadu,N,,Regular B2B,,18,500.00,`,
    ),
    'b2cl.csv': joinLines(
      'Invoice Number,Invoice date,Invoice Value,Place Of Supply,Applicable % of Tax Rate,Rate,Taxable Value,Cess Amount,E-Commerce GSTIN',
      'INV-A-00004,08-Nov-25,118000.00,32-Kerala,,18,100000.00,,',
    ),
    'b2cs.csv': joinLines(
      'Type,Place Of Supply,Rate,Applicable % of Tax Rate,Taxable Value,Cess Amount,E-Commerce GSTIN',
      'OE,32-Kerala,5,,125.00,,',
      'OE,33-Tamil Nadu,18,,169.50,,',
    ),
    'cdnr.csv': joinLines(
      'GSTIN/UIN of Recipient,Receiver Name,Note Number,Note Date,Note Type,Place Of Supply,Reverse Charge,Note Supply Type,Note Value,Applicable % of Tax Rate,Rate,Taxable Value,Cess Amount',
      `${meena.taxId},Meena Caterers,CN-A-00001,15-Nov-25,C,33-Tamil Nadu,N,Regular B2B,118.00,,18,100.00,`,
    ),
    'cdnur.csv': joinLines(
      'UR Type,Note Number,Note Date,Note Type,Place Of Supply,Note Value,Applicable % of Tax Rate,Rate,Taxable Value,Cess Amount',
      'B2CL,CN-A-00002,16-Nov-25,C,32-Kerala,59000.00,,18,50000.00,',
    ),
    'exemp.csv': joinLines(
      'Description,Nil Rated Supplies,Exempted(other than nil rated/non GST supply),Non-GST Supplies',
      'Intra-State supplies to unregistered persons,40.00,30.00,100.00',
    ),
    'hsn(b2b).csv': joinLines(
      hsnHeader,
      '0902,,PCS-PIECES,8.00,896.80,760.00,64.80,36.00,36.00,0.00,18',
      '1006,,KGS-KILOGRAMS,50.00,2520.00,2400.00,0.00,60.00,60.00,0.00,5',
    ),
    'hsn(b2c).csv': joinLines(
      hsnHeader,
      '0401,,LTR-LITRES,1.00,30.00,30.00,0.00,0.00,0.00,0.00,0',
      '1006,,KGS-KILOGRAMS,2.50,131.25,125.00,6.25,0.00,0.00,0.00,5',
      '2501,,PCS-PIECES,2.00,40.00,40.00,0.00,0.00,0.00,0.00,0',
      '2710,,LTR-LITRES,1.00,100.00,100.00,0.00,0.00,0.00,0.00,0',
      '3401,,PCS-PIECES,2.00,200.00,169.50,0.00,15.25,15.25,0.00,18',
      '8528,,PCS-PIECES,1.00,59000.00,50000.00,9000.00,0.00,0.00,0.00,18',
    ),
    'docs.csv': joinLines(
      'Nature of Document,Sr. No. From,Sr. No. To,Total Number,Cancelled',
      'Invoices for outward supply,INV-A-00001,INV-A-00007,7,1',
      'Credit Note,CN-A-00001,CN-A-00003,3,0',
    ),
  });
});

it('gives the sales of GSTR-3B', async () => {
  expect(await getGstr3bLines(shop)).toMatchObject({
    // Value 3,260 + 100,000 + 294.50 − 100 − 50,000; IGST 64.80 + 18,000 + 6.25 − 9,000; each half 105 + 15.25 − 9.
    taxableSales: {
      taxableAmount: '53454.50',
      ...buildTaxes('9071.05', '111.25'),
    },
    exemptSales: {taxableAmount: '70.00'},
    nonGstSales: {taxableAmount: '100.00'},
    interStateUnregistered: {
      placeOfSupply: '32',
      taxableAmount: '50125.00',
      igstAmount: '9006.25',
    },
  });
});

it('gives the input credit of GSTR-3B, less the purchase return, and sets it off', async () => {
  expect(await getGstr3bLines(shop)).toMatchObject({
    purchases: buildTaxes('21600.00', '172.00'),
    purchaseReturns: buildTaxes('0.00', '-25.00'),
    inputCredit: buildTaxes('21600.00', '147.00'),
    liability: buildTaxes('9071.00', '111.00'),
    paidByIgst: buildTaxes('9071.00', '111.00'),
    cash: buildTaxes('0.00', '0.00'),
    // 21,600 − 9,071 − 111 − 111.
    unusedCredit: buildTaxes('12307.00', '147.00'),
  });
});

it('has no findings', async () => {
  const {findings} = await getReturn(shop);

  expect(Object.values(findings).flatMap(({rows}) => rows)).toEqual([]);
});

it('omits every section from the file of a month without documents', async () => {
  expect(Object.keys(await getPortalJson(shop, '2025-09'))).toEqual([
    'gstin',
    'fp',
    'version',
    'hash',
  ]);
});

it('names a quarter by its last month', async () => {
  expect(await getPortalJson(shop, '2025-Q3')).toEqual({
    ...portalJson,
    fp: '122025',
  });
});
