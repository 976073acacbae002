import Config from 'react-native-config';
import {readApiUrl} from './apiUrl';

jest.mock('react-native-config', () => ({}));

it('returns API_URL without its trailing slash', () => {
  Config.API_URL = 'https://shop.example.com/';
  expect(readApiUrl()).toBe('https://shop.example.com');
});

it.each([undefined, 'shop.example.com'])(
  'names the setting when API_URL is %s',
  apiUrl => {
    Config.API_URL = apiUrl;
    expect(readApiUrl).toThrow('API_URL in apps/mobile/.env');
  },
);
