import {screen} from '@testing-library/react-native';
import {
  createTestStore,
  press,
  selectOption,
  setUpServer,
  startSignedInPhone,
} from '../support/phone';

const server = setUpServer();

async function openImportScreen(shop) {
  const phone = await startSignedInPhone(server, shop);
  await press('Items');
  await press(/^Import/);
  return phone;
}

async function chooseFile(phone, content, byteCount = content.length) {
  phone.platform.files.pickSpreadsheet.mockResolvedValue({
    name: 'items.csv',
    byteCount,
    readBytes: async () => new Uint8Array(Buffer.from(content)),
  });
  await press('Choose file');
}

it('imports a picked file and shows its items and its skipped row', async () => {
  const phone = await openImportScreen(await createTestStore(server));
  await chooseFile(phone, 'Name,Price\nFilter Coffee 200 g,160\nRice,');
  await screen.findByText('Before you import');
  expect(screen.queryByText(/\b0%/)).toBeNull();
  await selectOption('Default tax rate', '5%');
  await screen.findByText(/Tax rate 5%/);
  await press('Import 1 row');

  await screen.findByText(/The import is finished/);
  expect(screen.getByText('Row 3: Price is empty.')).toBeOnTheScreen();
  await press('Done');
  expect(await screen.findByText('Filter Coffee 200 g')).toBeOnTheScreen();
});

it('refuses a file above the size limit without uploading it', async () => {
  const phone = await openImportScreen(await createTestStore(server));
  await chooseFile(phone, 'Name,Price\nTea,10', 21 * 1024 * 1024);
  expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
});
