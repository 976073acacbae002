import {setGenericPassword} from 'react-native-keychain';
import {keychainSecretStore} from './secretStore';

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly'},
    setGenericPassword: jest.fn(async (username, password, {service}) =>
      credentialsByService.set(service, {username, password}),
    ),
    getGenericPassword: async ({service}) =>
      credentialsByService.get(service) ?? false,
    resetGenericPassword: async ({service}) =>
      credentialsByService.delete(service),
  };
});

it('removes one secret and keeps the other', async () => {
  await keychainSecretStore.set('refreshToken', 'token');
  await keychainSecretStore.set('deviceMarker', 'marker');
  await keychainSecretStore.remove('refreshToken');
  expect(await keychainSecretStore.get('refreshToken')).toBeNull();
  expect(await keychainSecretStore.get('deviceMarker')).toBe('marker');
});

it('restricts a secret to this device', async () => {
  await keychainSecretStore.set('refreshToken', 'token');
  expect(setGenericPassword.mock.lastCall[2].accessible).toBe('thisDeviceOnly');
});

it('rejects when the keychain does not store the secret', async () => {
  setGenericPassword.mockResolvedValueOnce(false);
  await expect(
    keychainSecretStore.set('refreshToken', 'token'),
  ).rejects.toThrow('returned false');
});
