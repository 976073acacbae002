import {afterAll, expect, it} from 'vitest';
import {buildCreditNotePush} from '../../../../test/support/buildCreditNotePush';
import {
  buildCancelledSale,
  buildSalesPush,
} from '../../../../test/support/builders';
import {readPdfPages} from '../../../../test/support/readPdfPages';
import {
  createTestStore,
  startTestServer,
} from '../../../../test/support/server';

const COLUMN_HEADERS = 'Item Qty Price Taxable Rate GST Amount';

const server = await startTestServer();
afterAll(() => server.close());
const shop = await createTestStore(server, {taxId: '33AAACH7409R1Z8'});
const item = await shop.addItem();

function addSale(lines, overrides = {}) {
  return shop.addSale({
    lines: lines.map(line => ({item, ...line})),
    ...overrides,
  });
}

function downloadPdf({bill}) {
  return shop.owner.get(`/bills/${bill.id}/pdf`);
}

async function readPageTexts(sale) {
  return (await readPdfPages(await downloadPdf(sale))).map(page => page.text);
}

it('renders a bill of 1 line on one A4 page', async () => {
  const {bill} = await addSale([{unitPrice: '100'}]);

  const {headers, body} = await shop.owner.request(
    'GET',
    `/bills/${bill.id}/pdf`,
  );

  expect(headers.get('content-type')).toBe('application/pdf');
  expect(headers.get('content-disposition')).toContain(`${bill.billNo}.pdf`);
  expect(await readPdfPages(body)).toEqual([
    {
      widthMm: 210,
      text: expect.stringContaining(
        `${COLUMN_HEADERS} Tea 250 g 1 pcs 100.00 84.75 18% 15.25 100.00 Total before tax 84.75 CGST 9% 7.625 SGST 9% 7.625 Total ₹100.00`,
      ),
    },
  ]);
});

it('renders each of 200 lines in order, with column headers on every page', async () => {
  const quantities = Array.from({length: 200}, (_line, index) => index + 1);
  const formatAmount = amount =>
    amount.toLocaleString('en-IN', {minimumFractionDigits: 2});

  const pages = await readPageTexts(
    await addSale(quantities.map(qty => ({qty: String(qty)}))),
  );

  expect(pages.join(' ').match(/\d+ pcs( \S+){5}/g)).toEqual(
    quantities.map(
      qty =>
        `${qty} pcs 118.00 ${formatAmount(qty * 100)} 18% ${formatAmount(qty * 18)} ${formatAmount(qty * 118)}`,
    ),
  );
  expect(pages.at(-1)).toContain('Total ₹23,71,800.00');
  expect(pages.length).toBeGreaterThan(1);
  pages.forEach((text, index) => {
    expect(text).toContain(COLUMN_HEADERS);
    expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
  });
});

it('shows 0.145 kg at ₹69 as 10.01, with a total of 10', async () => {
  const [text] = await readPageTexts(
    await addSale([
      {qty: '0.145', unit: 'kg', unitPrice: '69', taxPercent: '0'},
    ]),
  );

  expect(text).toContain(
    '0.145 kg 69.00 10.01 Subtotal 10.01 Round off -0.01 Total ₹10.00',
  );
});

it('marks every page of a cancelled bill', async () => {
  const sale = await addSale(Array(40).fill({}));
  await shop.owner.push(buildSalesPush(buildCancelledSale(sale)));

  expect(await readPageTexts(sale)).toEqual(
    Array(2).fill(expect.stringContaining('CANCELLED')),
  );
});

it('embeds fonts for Hindi and Tamil names', async () => {
  const bytes = await downloadPdf(
    await addSale([{name: 'चावल'}, {name: 'பால்'}]),
  );

  expect((await readPdfPages(bytes))[0].text).toMatch(/चावल.*பால்/);
  expect(bytes.includes('NotoSansDevanagari')).toBe(true);
  expect(bytes.includes('NotoSansTamil')).toBe(true);
});

it('transliterates the characters that its fonts lack', async () => {
  const [text] = await readPageTexts(await addSale([{name: 'ಅಕ್ಕಿ ≥ ½ kg'}]));

  expect(text).toContain('akki >= ½ kg');
});

it('shows both GSTINs and IGST on an inter-state B2B invoice', async () => {
  const customer = await shop.addCustomer({taxId: '29AAGCB7383J1Z4'});

  const [text] = await readPageTexts(
    await addSale([{}], {customerId: customer.id}),
  );

  expect(text).toMatch(/GSTIN: 33AAACH7409R1Z8.*GSTIN: 29AAGCB7383J1Z4/);
  expect(text).toContain('Place of supply: Karnataka (29)');
  expect(text).toContain('IGST 18% 18.00');
});

it('renders a credit note', async () => {
  const sale = await addSale([{qty: '2'}]);
  const push = buildCreditNotePush(sale);
  await shop.owner.push(push);

  const [{text}] = await readPdfPages(
    await shop.owner.get(`/credit-notes/${push.creditNotes[0].id}/pdf`),
  );

  expect(text).toContain(`Against bill: ${sale.bill.billNo}`);
  expect(text).toContain('Total ₹118.00 Refunded in cash 118.00');
});

it('continues a list of 300 serial numbers on the next pages', async () => {
  const serialNumbers = Array.from(
    {length: 300},
    (_serial, index) => `SN${1e12 + index}`,
  );

  const pages = await readPageTexts(
    await addSale([{qty: '300', serialNumbers}]),
  );

  expect(pages.join(' ').match(/SN\d+/g)).toEqual(serialNumbers);
});

it('renders the content that a device sends', async () => {
  const bytes = await shop.owner.post('/documents/pdf', {
    title: 'Statement',
    fields: [{label: 'Period', value: 'January'}],
    sections: [
      {
        columns: ['Entry', 'Date', 'Balance'],
        rows: [{label: 'Payment', cells: ['7 Jan'], value: '250.00'}],
      },
      {heading: 'Ageing', rows: []},
    ],
  });

  expect((await readPdfPages(bytes))[0].text).toContain(
    'Period: January Entry Date Balance Payment 7 Jan 250.00 Ageing',
  );
});
