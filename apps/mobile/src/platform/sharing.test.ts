import {Linking} from 'react-native';
import Share from 'react-native-share';
import {sharingService} from './sharing';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const text = 'Tea & rusk\n₹118';
const ENCODED_TEXT = 'Tea%20%26%20rusk%0A%E2%82%B9118';

beforeEach(() => jest.clearAllMocks());

it.each([
  ['+919876543210', `whatsapp://send?phone=919876543210&text=${ENCODED_TEXT}`],
  [null, `whatsapp://send?text=${ENCODED_TEXT}`],
])('opens the click-to-chat link for phone %s', async (phone, url) => {
  Linking.canOpenURL.mockResolvedValue(true);

  await sharingService.openWhatsApp({phone, text});

  expect(Linking.openURL.mock.calls).toEqual([[url]]);
  expect(Share.open).not.toHaveBeenCalled();
});

it('opens the share sheet when WhatsApp is not installed', async () => {
  Linking.canOpenURL.mockResolvedValue(false);

  await sharingService.openWhatsApp({phone: '+919876543210', text});

  expect(Share.open).toHaveBeenCalledWith({message: text, failOnCancel: false});
  expect(Linking.openURL).not.toHaveBeenCalled();
});
