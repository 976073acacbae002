import {DAY_MS} from '@counterfoil/domain/dates';
import {screen, waitFor} from '@testing-library/react-native';
import {
  createTestStore,
  pickDate,
  press,
  setUpServer,
  startSignedInPhone,
} from '../support/phone';
import {makeBill} from '../support/phoneBilling';

const server = setUpServer();

function getTimeDaysAgo(dayCount) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

async function openReport(title) {
  await press('Reports');
  await press(new RegExp(title));
}

it('lists a customer with 3 bills in the last 10 days as regular', async () => {
  const shop = await createTestStore(server);
  const item = await shop.addItem();
  for (const name of ['Asha Raman', 'Bala Murugan']) {
    const customer = await shop.addCustomer({name});
    for (const dayCount of [9, 4]) {
      await shop.addSale({
        customerId: customer.id,
        createdAt: getTimeDaysAgo(dayCount),
        lines: [{item}],
      });
    }
  }
  await startSignedInPhone(server, shop);
  await makeBill(item.name, {customerName: 'Asha Raman'});
  await press('New bill');

  await openReport('Regular customers');

  expect(
    await screen.findByRole('button', {name: /Asha Raman/}),
  ).toHaveTextContent(/₹354.*Visits3$/);
  expect(screen.queryByText('Bala Murugan')).toBeNull();
});

it('shares the tax summary of the picked dates as a CSV file', async () => {
  const shop = await createTestStore(server);
  const lines = [{item: await shop.addItem({price: '100'})}];
  await shop.addSale({createdAt: '2025-03-31T18:29:00.000Z', lines});
  await shop.addSale({createdAt: '2025-03-31T18:30:00.000Z', lines});
  const {platform} = await startSignedInPhone(server, shop);

  await openReport('Tax summary');
  await press('Pick dates');
  await pickDate('From', '2025-03-01');
  await pickDate('To', '2025-03-31');
  await screen.findByLabelText('CGST: ₹7.625');
  await press('Export CSV');

  const uri = 'file:///cache/tax-summary-2025-03-01-to-2025-03-31.csv';
  await waitFor(() =>
    expect(platform.sharing.shareFile).toHaveBeenCalledWith({
      uri,
      mimeType: 'text/csv',
    }),
  );
  expect(platform.files.contentByUri.get(uri).trim().split('\r\n')).toEqual([
    'Tax rate,Taxable sales,Tax on sales,Taxable returns,Tax on returns,Net taxable,Net tax,CGST,SGST',
    '18,84.75,15.25,0.00,0.00,84.75,15.25,7.625,7.625',
  ]);
});

it("opens a day's bills from Sales by day, with the same total", async () => {
  const shop = await createTestStore(server);
  const item = await shop.addItem();
  await shop.addSale({lines: [{item}]});
  await shop.addSale({createdAt: getTimeDaysAgo(3), lines: [{item, qty: '2'}]});
  await startSignedInPhone(server, shop);

  await openReport('Sales by day');
  expect(await screen.findByLabelText('Net sales: ₹354')).toBeOnTheScreen();
  await press(/₹236/);

  expect(await screen.findByLabelText('1 bill: ₹236')).toBeOnTheScreen();
});

it('flags an offline sale below zero in the stock report before it syncs', async () => {
  const shop = await createTestStore(server);
  const item = await shop.addItem({stockQty: '1'});
  await shop.addItem({name: 'Sugar', stockQty: '50'});
  const phone = await startSignedInPhone(server, shop);
  await phone.setOnline(false);
  await makeBill(item.name, {qty: '3'});
  await press('New bill');

  await openReport('Stock position');
  await press('Negative');

  expect(await screen.findByText('-2 pcs')).toBeOnTheScreen();
  expect(screen.queryByText('Sugar')).toBeNull();
});
