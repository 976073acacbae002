import {screen} from '@testing-library/react-native';
import {
  createTestStore,
  press,
  setUpServer,
  startSignedInPhone,
} from '../support/phone';
import {addItemToBill, makeBill} from '../support/phoneBilling';

const server = setUpServer();
let shop;
let phone;

beforeEach(async () => {
  shop = await createTestStore(server);
  await shop.addItem({name: 'Tea', price: '100'});
  phone = await startSignedInPhone(server, shop);
});

it('uploads queued bills from the background task while the app is closed', async () => {
  const [[backgroundTask]] = phone.platform.backgroundTask.schedule.mock.calls;
  await phone.setOnline(false);
  const billNo = await makeBill('Tea');
  await phone.close();
  await phone.setOnline(true);
  expect((await shop.owner.get('/bills')).rows).toEqual([]);

  await backgroundTask();
  expect((await shop.owner.get('/bills')).rows).toMatchObject([{billNo}]);
});

describe('after a rendering error', () => {
  beforeEach(async () => {
    await addItemToBill('Tea', '3');
    phone.platform.camera.ScannerView = () => {
      throw new TypeError('cannot render Asha Raman');
    };
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
    await press('Scan');
    await screen.findByText('Something went wrong');
    consoleSpy.mockRestore();
  });

  it('keeps the cart', async () => {
    await press('Retry');
    expect(await screen.findByLabelText('To pay: ₹300')).toBeOnTheScreen();
  });

  it('reports the error with the user id and without its message', () => {
    const {errors, userId} = phone.platform.crashReporter;
    expect(userId).toBe(shop.owner.member.userId);
    expect(errors).toHaveLength(1);
    expect(errors[0].message).toContain('TypeError');
    expect(errors[0].stack).not.toContain('Asha');
  });
});
