import {Buffer} from 'buffer';
import {PermissionsAndroid, Platform} from 'react-native';
import Bluetooth from 'react-native-bluetooth-classic';
import {PrinterError, type PrinterTransport} from './types';

const ANDROID_12_API_LEVEL = 31;

async function requestBluetoothPermission(): Promise<boolean> {
  if (Number(Platform.Version) < ANDROID_12_API_LEVEL) {
    return true;
  }
  const result = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT,
  );
  return result === PermissionsAndroid.RESULTS.GRANTED;
}

async function runWithBluetooth<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  if (!(await requestBluetoothPermission())) {
    throw new PrinterError('permissionDenied');
  }
  if (!(await Bluetooth.isBluetoothEnabled())) {
    throw new PrinterError('bluetoothOff');
  }
  return operation().catch(cause => {
    throw new PrinterError('unreachable', {cause});
  });
}

/** The connection stays open afterwards, because closing it can drop bytes that the printer has not read yet. */
async function connectAndWrite(address: string, data: Buffer): Promise<void> {
  if (!(await Bluetooth.isDeviceConnected(address))) {
    await Bluetooth.connectToDevice(address);
  }
  try {
    await Bluetooth.writeToDevice(address, data);
  } catch (error) {
    // The socket is stale, so the next print must reconnect.
    await Bluetooth.disconnectFromDevice(address);
    throw error;
  }
}

export const printerTransport: PrinterTransport = {
  listPairedPrinters: () =>
    runWithBluetooth(async () =>
      (await Bluetooth.getBondedDevices()).map(({address, name}) => ({
        address,
        name: name || address,
      })),
    ),
  writeBytes: (address, bytes) =>
    runWithBluetooth(() => connectAndWrite(address, Buffer.from(bytes))),
};
