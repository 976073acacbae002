import {act, screen} from '@testing-library/react-native';
import {buildAdjustMove} from '../support/builders';
import {readPrintedLines} from '../support/decodeEscPos';
import {
  createTestStore,
  press,
  selectOption,
  setUpServer,
  startSignedInPhone,
  typeText,
} from '../support/phone';
import {
  addItemToBill,
  chooseCustomer,
  completeBill,
  getSyncedBill,
  openLine,
  runBillCommand,
  scanOntoBill,
} from '../support/phoneBilling';
import {buildPurchase} from '../support/purchaseBuilders';
import {getStockQty} from '../support/server/records';

const server = setUpServer();

/** Opens a biller's phone in a store with the capabilities of shopType. An item may have batches. */
async function openTrade(shopType, itemOverrides, customer = {}) {
  const shop = await createTestStore(server, {shopType});
  await shop.addCustomer(customer);
  const items = [];
  for (const {batches = [], ...overrides} of itemOverrides) {
    const item = await shop.addItem(overrides);
    await shop.owner.push({
      stockMoves: batches.map(({qty, ...batch}) =>
        buildAdjustMove(item, qty, batch),
      ),
    });
    items.push(item);
  }
  const phone = await startSignedInPhone(server, shop, {role: 'biller'});
  return {
    phone,
    shop,
    items,
    completeAndSync: async () =>
      getSyncedBill(phone, shop, await completeBill()),
    getStockQuantities: () =>
      Promise.all(
        items.map(async item => Number(await getStockQty(shop, item))),
      ),
  };
}

it('grocery: sells a scale label by its weight, with a scanned packet', async () => {
  const {phone, completeAndSync, getStockQuantities} = await openTrade(
    'grocery',
    [
      {name: 'Tomato', code: '00123', unit: 'kg', price: '80', stockQty: '10'},
      {name: 'Salt 1 kg', code: '8904043901015', price: '28', stockQty: '10'},
    ],
  );
  await scanOntoBill(phone, '2100123007509', '8904043901015');

  expect((await completeAndSync()).lines).toMatchObject([
    {lineTotal: '60.00'},
    {lineTotal: '28.00'},
  ]);
  expect(await getStockQuantities()).toEqual([9.25, 9]);
});

it('books: finds one book by its ISBN-10 and another by its author', async () => {
  const {completeAndSync} = await openTrade('books', [
    {name: 'Fibre Optics', code: '9781857982183', price: '450'},
    {
      name: 'Malgudi Days',
      author: 'R. K. Narayan',
      code: '9780143039655',
      price: '299',
    },
  ]);
  await typeText('Search items', '1-85798-218-5');
  await press(/^Fibre Optics/);
  await typeText('Search items', 'narayan');
  await press(/^Malgudi Days/);

  expect((await completeAndSync()).grandTotal).toBe('749.00');
});

it('bakery: sells from tiles, earliest expiry first', async () => {
  const {completeAndSync} = await openTrade('bakery', [
    {
      name: 'Milk bread',
      stockTracking: 'batch',
      batches: [
        {batchNo: 'LATER', expiryDate: '2099-01-02', qty: '10'},
        {batchNo: 'SOONER', expiryDate: '2099-01-01', qty: '1'},
      ],
    },
  ]);
  await press(/^Milk bread/);
  await press(/^Milk bread/);

  expect((await completeAndSync()).lines[0].batches).toMatchObject([
    {batchNo: 'SOONER', qty: '1'},
    {batchNo: 'LATER', qty: '1'},
  ]);
});

it('bakery: warns in the scanner of an expired batch', async () => {
  const {phone} = await openTrade('bakery', [
    {
      name: 'Milk bread',
      code: '8904043901015',
      stockTracking: 'batch',
      batches: [{batchNo: 'OLD', expiryDate: '2020-01-01', qty: '1'}],
    },
  ]);
  await press('Scan');
  await phone.scan('8904043901015');

  expect(
    await screen.findByText('Milk bread added. Its batch has expired.'),
  ).toBeOnTheScreen();
});

it('bakery: names a batch without a number by its expiry date', async () => {
  await openTrade('bakery', [
    {
      name: 'Milk bread',
      stockTracking: 'batch',
      batches: [{batchNo: '2099-01-02', expiryDate: '2099-01-02', qty: '10'}],
    },
  ]);
  await addItemToBill('Milk bread');

  expect(await screen.findByText(/Expires 2 Jan 2099/)).toBeOnTheScreen();
});

it('mobile phones: requires a valid IMEI and puts it on the invoice', async () => {
  const {phone, completeAndSync} = await openTrade('mobilePhones', [
    {
      name: 'Redmi 13C',
      code: '8901234567890',
      price: '8999',
      stockTracking: 'serial',
      warrantyMonths: 12,
    },
  ]);
  await scanOntoBill(phone, '8901234567890', '490154203237519');
  await press('Complete');
  expect(
    await screen.findByLabelText('IMEI or serial number'),
  ).toHaveDisplayValue('');
  await press('Close');
  await scanOntoBill(phone, '490154203237518');

  expect((await completeAndSync()).lines).toMatchObject([
    {serialNumbers: ['490154203237518'], warrantyMonths: 12},
  ]);
  await press('WhatsApp');
  expect(phone.platform.sharing.openWhatsApp.mock.lastCall[0].text).toContain(
    '490154203237518',
  );
});

it('mobile phones: sells by the IMEI alone, and warns of one that is sold or was never purchased', async () => {
  const imei = '490154203237518';
  const {phone, shop, items, completeAndSync} = await openTrade(
    'mobilePhones',
    [{name: 'Redmi 13C', code: '8901234567890', stockTracking: 'serial'}],
  );
  await shop.owner.post(
    '/purchases',
    buildPurchase([{item: items[0], qty: '1', serialNumbers: [imei]}]),
  );
  await scanOntoBill(phone, imei);
  expect((await completeAndSync()).lines).toMatchObject([
    {name: 'Redmi 13C', serialNumbers: [imei]},
  ]);

  await press('New bill');
  await typeText('Search items', imei);
  await press('Add to bill');
  expect(await screen.findByText('…7518 already sold')).toBeOnTheScreen();
  await openLine('Redmi 13C');
  await typeText('IMEI or serial number', '356938035643809');
  await press('Save');
  expect(await screen.findByText('…3809 not in purchases')).toBeOnTheScreen();
});

it('mobile phones: scans a missing IMEI from the line, and names an invalid one', async () => {
  const {phone, completeAndSync} = await openTrade('mobilePhones', [
    {name: 'Redmi 13C', code: '8901234567890', stockTracking: 'serial'},
  ]);
  await addItemToBill('Redmi 13C', '2');
  await press('Complete');
  await typeText('IMEI or serial number', '490154203237519');
  await press('Save');
  expect(
    await screen.findByText('490154203237519 is not valid. Check its digits.'),
  ).toBeOnTheScreen();
  await typeText('IMEI or serial number', '490154203237518, ');
  await press('Scan the serial number');
  await phone.scan('356938035643809');
  await press('Save');

  expect((await completeAndSync()).lines).toMatchObject([
    {serialNumbers: ['490154203237518', '356938035643809']},
  ]);
});

it('garments: tells the tiles of a product apart by size and colour', async () => {
  const variant = {productName: 'Oxford shirt', size: 'XL', colour: 'Blue'};
  await openTrade('garments', [{name: 'Oxford shirt (XL / Blue)', variant}]);

  expect(await screen.findByText('XL / Blue')).toBeOnTheScreen();
  expect(screen.getByText('Oxford shirt')).toBeOnTheScreen();
});

it('garments: sells one size and colour from its own price and stock', async () => {
  const buildVariant = (size, price) => ({
    name: `Oxford shirt ${size} Blue`,
    variant: {productName: 'Oxford shirt', size, colour: 'Blue'},
    code: `OXFORD-BLUE-${size}`,
    price,
    stockQty: '5',
  });
  const {completeAndSync, getStockQuantities} = await openTrade('garments', [
    buildVariant('M', '899'),
    buildVariant('XL', '949'),
  ]);
  await typeText('Search items', 'oxford xl');
  await press(/^Oxford shirt XL Blue/);

  expect((await completeAndSync()).grandTotal).toBe('949.00');
  expect(await getStockQuantities()).toEqual([5, 4]);
});

it('hotels: prints only the new lines of a table for the kitchen, and moves no stock', async () => {
  const {phone, completeAndSync, getStockQuantities} = await openTrade(
    'hotel',
    [
      {name: 'Masala dosa', price: '90', stockTracking: 'none'},
      {name: 'Filter coffee', price: '30', stockTracking: 'none'},
    ],
  );
  async function sendTicket(actWhilePrinting = async () => {}) {
    let finishPrinting;
    const {writeBytes} = phone.platform.printer;
    const printedBytes = new Promise(resolve =>
      writeBytes.mockImplementationOnce((_address, bytes) => {
        resolve(bytes);
        return new Promise(resolveWrite => (finishPrinting = resolveWrite));
      }),
    );
    await press('Send to kitchen (1)');
    const bytes = await printedBytes;
    await actWhilePrinting();
    await act(async () => finishPrinting());
    return readPrintedLines(bytes).join('\n');
  }
  await runBillCommand('Table');
  await typeText('Table number or name', '4');
  await press('Open table');
  await press(/^Masala dosa/);
  await press('Send to kitchen (1)');
  await press(/^Test printer/);
  await press('Back');
  expect(await sendTicket(() => press('Hold'))).toMatch(
    /Table 4[^]*Masala dosa/,
  );

  await press('Open orders');
  await press(/^Table 4/);
  await press(/^Filter coffee/);
  const secondTicket = await sendTicket();
  expect(secondTicket).toContain('Filter coffee');
  expect(secondTicket).not.toContain('Masala dosa');

  expect((await completeAndSync()).grandTotal).toBe('120.00');
  expect(await getStockQuantities()).toEqual([0, 0]);
});

it('hotels: sends additions and cancellations by WhatsApp from a phone that cannot print', async () => {
  const {phone} = await openTrade('hotel', [
    {name: 'Idli', stockTracking: 'none'},
  ]);
  phone.platform.printer = null;
  await runBillCommand('Table');
  await typeText('Table number or name', 'table 4');
  await press('Open table');
  await addItemToBill('Idli', '3');
  await press('Send to kitchen (1)');
  await openLine('Idli');
  await press('Remove');
  await press('Send to kitchen (1)');

  expect(phone.platform.sharing.openWhatsApp.mock.calls).toMatchObject([
    [{text: expect.stringMatching(/Table 4[^]*Idli.*3/)}],
    [{text: expect.stringMatching(/Table 4[^]*CANCEL Idli.*3/)}],
  ]);
});

it.each([
  ['cleared', () => runBillCommand('Clear bill')],
  [
    'discarded from the open orders',
    async () => {
      await press('Hold');
      await press('Open orders');
      await press('Discard Table 4');
    },
  ],
])(
  'hotels: cancels what the kitchen was sent when a table is %s',
  async (_title, discardTable) => {
    const {phone} = await openTrade('hotel', [
      {name: 'Idli', stockTracking: 'none'},
    ]);
    phone.platform.printer = null;
    await runBillCommand('Table');
    await typeText('Table number or name', '4');
    await press('Open table');
    await addItemToBill('Idli', '3');
    await press('Send to kitchen (1)');
    await discardTable();
    await press('Discard');

    expect(phone.platform.sharing.openWhatsApp.mock.calls).toMatchObject([
      [{text: expect.stringMatching(/Table 4[^]*Idli.*3/)}],
      [{text: expect.stringMatching(/Table 4[^]*CANCEL Idli.*3/)}],
    ]);
  },
);

it('stationery: sells a box and pieces from one stock figure', async () => {
  const {phone, completeAndSync, getStockQuantities} = await openTrade(
    'stationery',
    [
      {
        name: 'Gel pen',
        code: 'PEN',
        price: '10',
        stockQty: '100',
        packs: [{unit: 'box', size: '20', price: '180', code: 'PEN-BOX'}],
      },
    ],
  );
  await scanOntoBill(phone, 'PEN-BOX', 'PEN', 'PEN');

  expect((await completeAndSync()).grandTotal).toBe('200.00');
  expect(await getStockQuantities()).toEqual([78]);
});

it('toys: adds an extra code and a GS1 QR code of one item to one line', async () => {
  const {phone, completeAndSync} = await openTrade('toys', [
    {
      name: 'Stacking rings',
      code: '8901234567890',
      extraCodes: ['012345678905'],
      price: '249',
    },
  ]);
  await scanOntoBill(
    phone,
    '012345678905',
    'https://example.com/01/08901234567890',
  );

  expect((await completeAndSync()).lines).toMatchObject([
    {lineTotal: '498.00'},
  ]);
});

it("wholesalers: quotes cartons at the customer's price list, then bills the quotation on credit", async () => {
  const {phone, completeAndSync, getStockQuantities} = await openTrade(
    'wholesale',
    [
      {
        name: 'Sunflower oil 1 L',
        code: '8901234567890',
        price: '150',
        stockQty: '500',
        packs: [{unit: 'carton', size: '12'}],
        priceRules: [
          {priceList: 'Dealer', minQty: '0', price: '140'},
          {priceList: 'Dealer', minQty: '60', price: '130'},
        ],
      },
    ],
    {name: 'Kaveri Traders', priceList: 'Dealer'},
  );
  await chooseCustomer('Kaveri Traders');
  await addItemToBill('Sunflower oil 1 L');
  expect(screen.getByText('Price list: Dealer')).toBeOnTheScreen();
  await openLine('Sunflower oil 1 L');
  await typeText('Qty', '5');
  await selectOption('Sold as', '1 carton (12 pcs)');
  await press('Save');
  await runBillCommand('Quotation');
  await press('Make quotation');
  await press('WhatsApp');
  expect(phone.platform.sharing.openWhatsApp.mock.lastCall[0].text).toMatch(
    /Quotation[^]*7,800/i,
  );
  await press('Hold');

  await press('Open orders');
  await press(/^Quotation: Kaveri Traders/);
  await selectOption('Payment mode', 'Credit');
  expect(await completeAndSync()).toMatchObject({
    grandTotal: '7800.00',
    paymentMode: 'credit',
  });
  expect(await getStockQuantities()).toEqual([440]);
});
