import {act, screen} from '@testing-library/react-native';
import {
  createTestStore,
  press,
  setUpServer,
  startSignedInPhone,
  typeText,
} from '../support/phone';

const TEA_CODE = '0042100005264';
const UNKNOWN_CODE = '8901030865275';

const server = setUpServer();

async function openScanner({role = 'owner', ...cameraState} = {}) {
  const shop = await createTestStore(server);
  await shop.addItem({name: 'Tea', code: TEA_CODE, price: '100'});
  const phone = await startSignedInPhone(server, shop, {role});
  Object.assign(phone.platform.camera, cameraState);
  await phone.setOnline(false);
  await press('Scan');
  return {phone, ...phone.platform};
}

function findTotal(amount) {
  return screen.findByLabelText(`To pay: ₹${amount}`);
}

it('shows manual code entry with a settings link when camera permission is denied', async () => {
  const {openAppSettings} = await openScanner({isPermissionGranted: false});
  await typeText('Code', TEA_CODE);
  await press('Use this code');
  expect(await findTotal(100)).toBeOnTheScreen();

  await press('Open settings');
  expect(openAppSettings).toHaveBeenCalledTimes(1);
});

it('starts the camera on return from granting permission in the system settings', async () => {
  const {phone, camera, foreground} = await openScanner({
    isPermissionGranted: false,
  });
  await press('Open settings');
  await act(async () => foreground.set(false));
  camera.isPermissionGranted = true;
  await act(async () => foreground.set(true));
  await phone.scan(TEA_CODE);

  expect(await findTotal(100)).toBeOnTheScreen();
});

it('shows manual code entry on a device without a camera', async () => {
  await openScanner({isAvailable: false});

  expect(await screen.findByText(/camera is not available/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Code')).toBeOnTheScreen();
});

it('counts a code held in view once, and again when it is shown again', async () => {
  const {camera, vibrate} = await openScanner();
  await camera.showCode(TEA_CODE);
  await camera.showCode(TEA_CODE);
  expect(await findTotal(100)).toBeOnTheScreen();

  camera.hideCode();
  await camera.showCode(TEA_CODE);
  expect(await findTotal(200)).toBeOnTheScreen();
  expect(vibrate.mock.calls).toEqual([['success'], ['success']]);
});

it('matches the EAN-13, UPC-A and UPC-E forms of one code', async () => {
  const {phone} = await openScanner();
  await phone.scan(TEA_CODE, 'ean-13');
  await phone.scan('042100005264', 'upc-a');
  await phone.scan('04252614', 'upc-e');

  expect(await findTotal(300)).toBeOnTheScreen();
});

it('tells a biller that a code is not found and offers no item form', async () => {
  const {phone, vibrate} = await openScanner({role: 'biller'});
  await phone.scan(UNKNOWN_CODE);

  expect(await screen.findByText(/^Not found/)).toBeOnTheScreen();
  expect(screen.queryByText('Create item with this code')).toBeNull();
  expect(vibrate).toHaveBeenCalledWith('failure');
});

it('stops the camera while another screen is in front', async () => {
  const {phone, camera} = await openScanner();
  await phone.scan(UNKNOWN_CODE);
  await press('Create item with this code');
  expect(camera.activeView).toBeUndefined();

  await press('Back');
  expect(camera.activeView).toBeDefined();
});

it('stops the camera while the app is in the background', async () => {
  const {camera, foreground} = await openScanner();
  expect(camera.activeView).toBeDefined();
  await act(async () => foreground.set(false));
  expect(camera.activeView).toBeUndefined();
});

it('switches the torch on and off', async () => {
  const {camera} = await openScanner();
  await press('Turn torch on');
  expect(camera.activeView.isTorchOn).toBe(true);
  await press('Turn torch off');
  expect(camera.activeView.isTorchOn).toBe(false);
});
