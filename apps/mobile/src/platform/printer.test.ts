import {Buffer} from 'buffer';
import {PermissionsAndroid, Platform} from 'react-native';
import Bluetooth from 'react-native-bluetooth-classic';
import {printerTransport} from './printer.android';

jest.mock('react-native-bluetooth-classic', () => ({
  isBluetoothEnabled: jest.fn(async () => true),
  isDeviceConnected: jest.fn(async () => false),
  connectToDevice: jest.fn(),
  disconnectFromDevice: jest.fn(),
  writeToDevice: jest.fn(),
}));

const ADDRESS = '00:11:22:33:44:55';
const BYTES = Uint8Array.of(0x1d, 0x80, 0xff);

jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
const requestPermission = jest
  .spyOn(PermissionsAndroid, 'request')
  .mockResolvedValue('granted');

beforeEach(() => jest.clearAllMocks());

function writeBytes() {
  return printerTransport.writeBytes(ADDRESS, BYTES);
}

it('connects and writes a Buffer, which keeps bytes above 0x7F intact', async () => {
  await writeBytes();

  expect(Bluetooth.connectToDevice).toHaveBeenCalledWith(ADDRESS);
  expect(Bluetooth.writeToDevice).toHaveBeenCalledWith(
    ADDRESS,
    Buffer.from(BYTES),
  );
});

it('reports a denied permission', async () => {
  requestPermission.mockResolvedValueOnce('denied');

  await expect(writeBytes()).rejects.toMatchObject({code: 'permissionDenied'});
});

it('reports that Bluetooth is off', async () => {
  Bluetooth.isBluetoothEnabled.mockResolvedValueOnce(false);

  await expect(writeBytes()).rejects.toMatchObject({code: 'bluetoothOff'});
});

it('closes the socket after a failed write', async () => {
  Bluetooth.writeToDevice.mockRejectedValueOnce(new Error('Broken pipe'));

  await expect(writeBytes()).rejects.toMatchObject({code: 'unreachable'});
  expect(Bluetooth.disconnectFromDevice).toHaveBeenCalledWith(ADDRESS);
});
