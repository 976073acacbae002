import {lightColors} from '@counterfoil/client/theme';
import {screen, waitFor} from '@testing-library/react-native';
import {
  createEmail,
  createTestStore,
  press,
  pressHardwareBack,
  selectOption,
  setUpServer,
  startSignedInPhone,
  typeText,
} from '../support/phone';
import {signInClient} from '../support/client';
import {makeBill} from '../support/phoneBilling';

const MAHARASHTRA_GSTIN = '27AAPFU0939F1ZV';

const server = setUpServer();

async function openSettings(rowTitle = undefined) {
  const shop = await createTestStore(server);
  await shop.addItem({name: 'Tea'});
  const phone = await startSignedInPhone(server, shop);
  await press('Settings');
  if (rowTitle) {
    await press(rowTitle);
  }
  return {shop, phone};
}

async function saveAndPullStore(shop) {
  await press('Save');
  await screen.findByText('Language');
  return (await shop.owner.pull()).store;
}

describe('store profile', () => {
  it('saves the GST details', async () => {
    const {shop} = await openSettings('Store profile');
    await selectOption('State', 'Maharashtra');
    await typeText('GSTIN', MAHARASHTRA_GSTIN.toLowerCase());
    await selectOption('GST registration', 'Composition');
    await typeText('Address', '14 Laxmi Road, Pune');

    expect(await saveAndPullStore(shop)).toMatchObject({
      state: 'Maharashtra',
      taxId: MAHARASHTRA_GSTIN,
      registration: 'composition',
      address: '14 Laxmi Road, Pune',
    });
  });

  it.each([
    ['a wrong check character', '33AAPFU0939F1ZV', /This GSTIN isn’t valid/],
    ['the code of another state', MAHARASHTRA_GSTIN, /starts with 33/],
  ])('refuses a GSTIN with %s', async (_fault, gstin, expectedMessage) => {
    await openSettings('Store profile');
    await typeText('GSTIN', gstin);
    await press('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('hides and ignores the GST and UPI fields outside India', async () => {
    const {shop} = await openSettings('Store profile');
    await typeText('UPI ID', 'not valid');
    await selectOption('Currency', 'KES');
    await typeText('State or region', 'Nairobi');

    expect(screen.queryAllByText(/GST|UPI/)).toEqual([]);
    expect(await saveAndPullStore(shop)).toMatchObject({
      currency: 'KES',
      state: 'Nairobi',
    });
  });

  it('keeps the typed text when saving fails', async () => {
    const {shop, phone} = await openSettings('Store profile');
    await phone.setOnline(false);
    await typeText('Store name', 'Meenakshi Stores');
    await press('Save');
    await screen.findByText(/Can’t reach the server/);
    await phone.setOnline(true);

    expect((await saveAndPullStore(shop)).name).toBe('Meenakshi Stores');
  });

  it('asks before hardware back discards typed text', async () => {
    await openSettings('Store profile');
    await typeText('Store name', 'Meenakshi Stores');
    await pressHardwareBack();
    await press('Keep editing');
    expect(screen.getByLabelText('Store name')).toHaveDisplayValue(
      'Meenakshi Stores',
    );

    await pressHardwareBack();
    await press('Discard');
    expect(await screen.findByText('Test Stores')).toBeOnTheScreen();
  });
});

describe('billing', () => {
  it('refuses the prefix SUPERMARKET with the reason', async () => {
    const {shop} = await openSettings('Billing');
    await typeText('Bill prefix', 'SUPERMARKET');
    await press('Save');

    expect(await screen.findByText(/at most 16 characters/)).toBeOnTheScreen();
    expect((await shop.owner.pull()).store.billPrefix).toBe(
      shop.store.billPrefix,
    );
  });

  it('numbers the next bill with a new prefix', async () => {
    const {shop} = await openSettings('Billing');
    await typeText('Bill prefix', 'SM');
    await saveAndPullStore(shop);
    await press('Bill');

    expect(await makeBill('Tea')).toMatch(/^SM-A/);
  });
});

describe('shop features', () => {
  it('applies a shop type and then the owner’s own changes', async () => {
    const {shop} = await openSettings('Shop features');
    await selectOption('Shop type', 'Grocery');
    await press('Batches and expiry');
    await selectOption('Starts with', '25');

    expect(await saveAndPullStore(shop)).toMatchObject({
      shopType: 'grocery',
      capabilities: ['scaleLabels', 'extraCodes'],
      scaleLabelLayouts: [{prefix: '21'}, {prefix: '25'}],
    });
  });

  it('shows the scale label layouts only while that capability is on', async () => {
    await openSettings('Shop features');
    expect(screen.queryByText('Scale label layouts')).toBeNull();
    await press('Scale labels');
    expect(screen.getByText('Scale label layouts')).toBeOnTheScreen();
  });
});

describe('tax rates', () => {
  it('adds India’s missing GST rates in one tap', async () => {
    const {shop} = await openSettings('Tax rates');
    await press('Add GST rates');
    await waitFor(() =>
      expect(screen.queryByText('Add GST rates')).not.toBeOnTheScreen(),
    );

    const {taxRates} = await shop.owner.pull();
    expect(taxRates.map(rate => rate.label).sort()).toEqual([
      'GST 0%',
      'GST 18%',
      'GST 3%',
      'GST 40%',
      'GST 5%',
    ]);
  });

  it('adds a custom rate to the list', async () => {
    await openSettings('Tax rates');
    await press('Add tax rate');
    await typeText('Name', 'Rough diamonds');
    await typeText('Rate', '0.25');
    await press('Save');

    expect(await screen.findByText('0.25%')).toBeOnTheScreen();
  });
});

describe('counters', () => {
  it('bills in the series of a counter that was added and then picked', async () => {
    await openSettings('Counters');
    await press('Add counter');
    await typeText('Counter name', 'Delivery van');
    await press('Save');
    await screen.findByText('Delivery van');
    await press('Back');
    await press('Counter');
    await press('Delivery van');
    await screen.findByText('Language');
    await press('Bill');

    expect(await makeBill('Tea')).toMatch(/^INV-B/);
  });

  it('returns to Counter pick when this device’s counter is deactivated', async () => {
    await openSettings('Counters');
    await press('Front counter');
    await press('Active');
    await press('Save');

    expect(await screen.findByText('Pick a counter')).toBeOnTheScreen();
  });
});

describe('team', () => {
  it('invites a biller by email', async () => {
    const email = createEmail('biller');
    const {shop} = await openSettings('Team');
    await press('Invite someone');
    await typeText('Email', email);
    await press('Send invitation');

    expect(await screen.findByText(email)).toBeOnTheScreen();
    expect((await shop.owner.get('/members')).rows).toContainEqual(
      expect.objectContaining({email, role: 'biller'}),
    );
  });

  it('removes a biller after confirmation', async () => {
    const {shop} = await openSettings();
    const {email} = await shop.owner.post('/members', {
      email: createEmail('biller'),
      role: 'biller',
    });
    await press('Team');
    await press(`Remove ${email}`);
    await press('Remove');

    await waitFor(() =>
      expect(screen.queryByText(email)).not.toBeOnTheScreen(),
    );
    expect((await shop.owner.get('/members')).rows).not.toContainEqual(
      expect.objectContaining({email, active: true}),
    );
  });
});

describe('this device', () => {
  it('keeps the chosen language after a restart', async () => {
    const {phone} = await openSettings();
    await press('தமிழ்');
    await screen.findByText('மொழி');
    await phone.restart();

    expect(await screen.findByLabelText('அமைப்பு')).toBeOnTheScreen();
  });

  it('keeps the light theme after a restart and applies it to system dialogs', async () => {
    const {phone} = await openSettings();
    await press('Light');
    await phone.restart();

    expect(await screen.findByRole('heading', {name: 'Bill'})).toHaveStyle({
      color: lightColors.text,
    });
    expect(phone.platform.setColorScheme).toHaveBeenLastCalledWith('light');
  });

  it('warns of an unsynced bill at sign-out and uploads it after the next sign-in', async () => {
    const {shop, phone} = await openSettings();
    await phone.setOnline(false);
    await press('Bill');
    const billNo = await makeBill('Tea');
    await press('New bill');
    await press('Settings');
    await press('Sign out');
    expect(screen.getByText(/^1 change has not synced/)).toBeOnTheScreen();
    await press('Sign out');
    await screen.findByText('Send code');

    await phone.setOnline(true);
    await signInClient(phone, server, shop.owner.email);
    expect((await shop.owner.get('/bills')).rows).toMatchObject([{billNo}]);
  });
});
