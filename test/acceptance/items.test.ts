import {screen, waitFor} from '@testing-library/react-native';
import {
  createTestStore,
  press,
  selectOption,
  setUpServer,
  startSignedInPhone,
  typeText,
} from '../support/phone';

const server = setUpServer();

async function pullItems(phone, shop) {
  await phone.client.syncOnce();
  return (await shop.owner.pull()).items;
}

it('adds the first item offline, with a scanned code and opening stock', async () => {
  const shop = await createTestStore(server);
  const phone = await startSignedInPhone(server, shop);
  await phone.setOnline(false);
  await press('Items');
  await press('Add first item');
  await typeText('Item name', 'Sambar Powder');
  await press('Scan the code');
  await phone.scan('8901030865275', 'ean-13');
  await typeText('Selling price', '45');
  await typeText('Opening stock', '12');
  await press('Save');

  expect(await screen.findByText('12 pcs')).toBeOnTheScreen();
  await phone.setOnline(true);
  expect(await pullItems(phone, shop)).toMatchObject([
    {name: 'Sambar Powder', code: '8901030865275', stockQty: '12'},
  ]);
});

it('refuses a price above the MRP and a code that another item has', async () => {
  const shop = await createTestStore(server);
  await shop.addItem({name: 'Ghee', code: '0012345678905'});
  await startSignedInPhone(server, shop);
  await press('Items');
  await press('Add item');
  await typeText('Item name', 'Butter');
  await typeText('Code', '012345678905');
  await typeText('Selling price', '60');
  await typeText('MRP', '58');
  await press('Save');

  expect(
    await screen.findByText('Ghee already has this code.'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/above the MRP/)).toBeOnTheScreen();
});

it('creates a size × colour grid in one step', async () => {
  const shop = await createTestStore(server, {capabilities: ['variants']});
  const phone = await startSignedInPhone(server, shop);
  await press('Items');
  await press('Add first item');
  await typeText('Item name', 'Shirt');
  await typeText('Selling price', '899');
  await typeText('Sizes', 'M, L');
  await typeText('Colours', 'Navy, White');
  await typeText('Price', '949');
  await typeText('Stock', '3');
  await press('Save');
  await screen.findByText('4 items');

  const items = await pullItems(phone, shop);
  expect(
    items.map(({name, price, stockQty}) => [name, price, stockQty]).sort(),
  ).toEqual([
    ['Shirt (L / Navy)', '899', '0'],
    ['Shirt (L / White)', '949', '3'],
    ['Shirt (M / Navy)', '899', '0'],
    ['Shirt (M / White)', '899', '0'],
  ]);
  expect(new Set(items.map(item => item.code)).size).toBe(4);
});

it('adds only the pairs that a product lacks, with the details of its variant', async () => {
  const shop = await createTestStore(server, {capabilities: ['variants']});
  const details = {price: '899', hsn: '6205', category: 'Men'};
  for (const colour of ['Navy', 'White']) {
    await shop.addItem({
      ...details,
      name: `Shirt (M / ${colour})`,
      variant: {productName: 'Shirt', size: 'M', colour},
      code: colour,
      stockQty: '5',
    });
  }
  const phone = await startSignedInPhone(server, shop);
  await press('Items');
  await press(/Navy/);
  await press('Add size or colour');
  await press('Save');
  await screen.findByText(/does not have yet/);
  await typeText('Colours', 'Navy, White, Red');
  await waitFor(() =>
    expect(screen.queryByText(/does not have yet/)).toBeNull(),
  );
  await typeText('Colours', 'Navy, White');
  await typeText('Sizes', 'm, L');
  await typeText('Stock', '3');
  await press('Save');
  await screen.findByText('Item saved');

  const items = await pullItems(phone, shop);
  expect(items).toMatchObject(Array(4).fill(details));
  expect(
    items.map(({name, code, stockQty}) => [name, code, stockQty]).sort(),
  ).toEqual([
    ['Shirt (L / Navy)', expect.stringMatching(/^04/), '0'],
    ['Shirt (L / White)', expect.stringMatching(/^04/), '3'],
    ['Shirt (M / Navy)', 'Navy', '5'],
    ['Shirt (M / White)', 'White', '5'],
  ]);
});

it('keeps the code and stock that were typed before the sizes and colours', async () => {
  const shop = await createTestStore(server, {capabilities: ['variants']});
  const phone = await startSignedInPhone(server, shop);
  await press('Items');
  await press('Add first item');
  await typeText('Item name', 'Shirt');
  await typeText('Code', 'SHIRT-1');
  await typeText('Selling price', '899');
  await typeText('Opening stock', '12');
  await typeText('Sizes', 'S');
  await typeText('Sizes', '');
  expect(screen.getByLabelText('Opening stock')).toHaveDisplayValue('12');
  await typeText('Sizes', 'M, L');
  await typeText('Stock', '3');
  await typeText('Colours', 'Nav');
  await typeText('Colours', 'Navy');
  await press('Save');
  await screen.findByText('2 items');

  const items = await pullItems(phone, shop);
  expect(
    items.map(({name, code, stockQty}) => [name, code, stockQty]).sort(),
  ).toEqual([
    ['Shirt (L / Navy)', expect.stringMatching(/^04/), '3'],
    ['Shirt (M / Navy)', 'SHIRT-1', '12'],
  ]);
});

it('clears a cost and keeps the fields that the form hides', async () => {
  const shop = await createTestStore(server);
  await shop.addItem({
    cost: '80',
    brand: 'Tata',
    packs: [{unit: 'box', size: '12'}],
  });
  const phone = await startSignedInPhone(server, shop);
  await press('Items');
  await press(/Tea 250 g/);
  await press('Edit item');
  await press('More details');
  expect(screen.queryByLabelText('Brand')).toBeNull();
  await typeText('Cost before tax', '');
  await press('Save');
  await screen.findByText('Item saved');

  const [item] = await pullItems(phone, shop);
  expect(item).toMatchObject({
    brand: 'Tata',
    packs: [{unit: 'box', size: '12'}],
  });
  expect(item.cost).toBeUndefined();
});

it('says what a new unit or "No stock" will do to the stock', async () => {
  const shop = await createTestStore(server, {
    capabilities: ['untrackedItems'],
  });
  await shop.addItem({unit: 'kg', stockQty: '50'});
  await startSignedInPhone(server, shop);
  await press('Items');
  await press(/Tea 250 g/);
  await press('Edit item');
  expect(screen.queryByText(/Nothing is converted/)).toBeNull();

  await selectOption('Unit', 'g');
  expect(screen.getByText(/50 kg in stock becomes 50 g/)).toBeOnTheScreen();
  await selectOption('Keep stock', 'No stock (a dish or a service)');
  expect(
    screen.getByText('Saving sets the stock of 50 kg to 0.'),
  ).toBeOnTheScreen();
});

it('shows a biller an item without its cost or a way to change it', async () => {
  const shop = await createTestStore(server);
  await shop.addItem({code: 'TEA', cost: '80', stockQty: '7'});
  const phone = await startSignedInPhone(server, shop, {role: 'biller'});
  await press('Items');
  await screen.findByText('1 item');
  expect(screen.queryByLabelText(/Add item|Purchases|Stock tools/)).toBeNull();
  await press('Scan');
  await phone.scan('TEA');

  expect(await screen.findByLabelText('Code: TEA')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Cost|Edit item|Adjust stock/)).toBeNull();
});
