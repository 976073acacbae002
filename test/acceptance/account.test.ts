import {selectRole} from '@counterfoil/client/features/session';
import {screen} from '@testing-library/react-native';
import {
  createEmail,
  createTestStore,
  press,
  pressHardwareBack,
  selectOption,
  setUpServer,
  startPhone,
  startSignedInPhone,
  typeText,
} from '../support/phone';
import {makeBill} from '../support/phoneBilling';

const server = setUpServer();

async function requestCode(email) {
  await typeText('Email', email);
  await press('Send code');
  return server.mailer.waitForCode(email);
}

async function submitCode(code) {
  await typeText('6-digit code', code);
  await press('Sign in');
}

async function signIn(email) {
  await submitCode(await requestCode(email));
}

async function inviteMember(role) {
  const shop = await createTestStore(server);
  const member = await shop.owner.post('/members', {
    email: createEmail(role),
    role,
  });
  return {shop, member};
}

it('makes a new user the owner of the store they create and offers to add a counter', async () => {
  const phone = await startPhone(server);
  await signIn(createEmail());
  await typeText('Store name', 'Lakshmi Stores');
  await selectOption('State', 'Tamil Nadu');
  await press('Create store');

  expect(
    await screen.findByRole('button', {name: 'Add counter'}),
  ).toBeOnTheScreen();
  expect(screen.getByText('Lakshmi Stores')).toBeOnTheScreen();
  expect(selectRole(phone.getState())).toBe('owner');

  await press('Add counter');
  await press('Save');
  expect(await screen.findByLabelText('Reports')).toBeOnTheScreen();
});

it('enables the capabilities of the shop type chosen for a new store', async () => {
  await startPhone(server);
  await signIn(createEmail());
  await typeText('Store name', 'Chennai Silks');
  await selectOption('State', 'Tamil Nadu');
  await selectOption('Shop type', 'Garments');
  await press('Create store');
  await press('Add counter');
  await press('Save');
  await press('Settings');
  await press('Shop features');

  expect(await screen.findByLabelText('Sizes and colours')).toBeChecked();
  expect(screen.getByLabelText('Batches and expiry')).not.toBeChecked();
});

it('shows a biller no Reports tab and no store settings', async () => {
  await startSignedInPhone(server, await createTestStore(server), {
    role: 'biller',
  });
  await press('Settings');

  expect(await screen.findByText('Language')).toBeOnTheScreen();
  expect(screen.getByLabelText('Items')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Reports')).toBeNull();
  expect(screen.queryByText('Tax rates')).toBeNull();
});

it('sets up an invited biller with email, code and counter, and remembers the counter', async () => {
  const {member} = await inviteMember('biller');
  const phone = await startPhone(server);
  await signIn(member.email);
  await screen.findByText('Front counter');
  expect(screen.queryByText('Add counter')).toBeNull();
  await press('Front counter');
  await screen.findByLabelText('Items');

  await phone.setOnline(false);
  await phone.restart();
  expect(await screen.findByLabelText('Items')).toBeOnTheScreen();
});

it('explains a wrong code and then accepts the right one', async () => {
  await startPhone(server);
  const code = await requestCode(createEmail());
  await submitCode(code === '000000' ? '111111' : '000000');
  expect(
    await screen.findByText(/That code is wrong or has expired/),
  ).toBeOnTheScreen();

  await submitCode(code);
  expect(await screen.findByText('Create your store')).toBeOnTheScreen();
});

it('sends a new code once the resend delay has passed', async () => {
  const email = createEmail();
  await startPhone(server);
  await requestCode(email);
  await screen.findByText(/^New code in \d+ s$/);
  expect(screen.queryByText('Send a new code')).toBeNull();

  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);
  await screen
    .findByText('Send a new code')
    .finally(() => nowSpy.mockRestore());
  await press('Send a new code');
  await submitCode(await server.mailer.waitForCode(email));

  expect(await screen.findByText('Create your store')).toBeOnTheScreen();
});

it('keeps the email and allows a retry when the server is unreachable', async () => {
  const phone = await startPhone(server);
  await phone.setOnline(false);
  await typeText('Email', createEmail());
  await press('Send code');
  expect(await screen.findByRole('alert')).toHaveTextContent(/try again/i);

  await phone.setOnline(true);
  await press('Send code');
  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

it('returns from the code step to the typed email on hardware back', async () => {
  const email = createEmail();
  await startPhone(server);
  await requestCode(email);
  await screen.findByText('Check your email');
  await pressHardwareBack();

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
});

it('signs a removed biller out at the next sync and says why', async () => {
  const shop = await createTestStore(server);
  const phone = await startSignedInPhone(server, shop, {role: 'biller'});
  const {rows} = await shop.owner.get('/members');
  await shop.owner.delete(
    `/members/${rows.find(member => member.role === 'biller').id}`,
  );
  await phone.client.syncOnce();

  expect(
    await screen.findByText(/no longer on the store’s team/),
  ).toBeOnTheScreen();
});

it('lets a biller leave the store, but only once their bills have synced', async () => {
  const shop = await createTestStore(server);
  await shop.addItem();
  const phone = await startSignedInPhone(server, shop, {role: 'biller'});
  await phone.setOnline(false);
  const billNo = await makeBill('Tea 250 g');
  await press('New bill');
  await press('Settings');
  await press('Leave store');
  await press('Leave');
  expect(await screen.findByText(/have not synced/)).toBeOnTheScreen();

  await phone.setOnline(true);
  await press('Leave store');
  await press('Leave');

  expect(
    await screen.findByText(/no longer on the store’s team/),
  ).toBeOnTheScreen();
  expect((await shop.owner.pull()).bills).toMatchObject([{billNo}]);
  expect((await shop.owner.get('/members')).rows).toEqual([shop.owner.member]);
});

it('directs an accountant to the web app', async () => {
  const {member} = await inviteMember('accountant');
  const {platform} = await startPhone(server);
  await signIn(member.email);

  expect(
    await screen.findByText(`${server.url}/app/`, {exact: false}),
  ).toBeOnTheScreen();
  await press('Share the link');
  expect(platform.sharing.shareText).toHaveBeenCalledWith(`${server.url}/app/`);
});
