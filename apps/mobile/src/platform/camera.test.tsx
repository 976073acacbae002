import {act, renderAsync} from '@testing-library/react-native';
import {Camera, getDefaultCameraDevice} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import {cameraService} from './camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  getDefaultCameraDevice: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

async function renderScanner(device) {
  getDefaultCameraDevice.mockResolvedValue(device);
  const callbacks = {
    onCodesDetected: jest.fn(),
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
  };
  await renderAsync(
    <cameraService.ScannerView isActive isTorchOn {...callbacks} />,
  );
  return callbacks;
}

function getCameraProps() {
  return Camera.mock.lastCall[0];
}

function startSession() {
  act(() => getCameraProps().onStarted());
}

it('requests the EAN, UPC, Code 128 and QR formats', async () => {
  await renderScanner({});
  expect(useBarcodeScannerOutput.mock.lastCall[0].barcodeFormats).toEqual([
    'ean-13',
    'ean-8',
    'upc-a',
    'upc-e',
    'code-128',
    'qr-code',
  ]);
});

it('reports decoded barcodes with their symbology and drops those without text', async () => {
  const {onCodesDetected} = await renderScanner({});
  useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned([
    {rawValue: 'TEA-1', format: 'qr-code'},
    {rawValue: undefined, format: 'qr-code'},
  ]);
  expect(onCodesDetected).toHaveBeenCalledWith([
    {value: 'TEA-1', symbology: 'qr'},
  ]);
});

it('reports a device without a back camera as unavailable', async () => {
  const {onUnavailable} = await renderScanner(undefined);
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it('reports a session that fails to start as unavailable', async () => {
  const {onUnavailable} = await renderScanner({});
  getCameraProps().onError(new Error('camera in use'));
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it('keeps scanning after a torch error in a running session', async () => {
  const {onUnavailable} = await renderScanner({hasTorch: true});
  startSession();
  getCameraProps().onError(new Error('torch change was superseded'));
  expect(onUnavailable).not.toHaveBeenCalled();
});

it.each([
  {hasTorch: true, torchMode: 'on'},
  {hasTorch: false, torchMode: undefined},
])(
  'sets torchMode $torchMode after the session starts when hasTorch is $hasTorch',
  async ({hasTorch, torchMode}) => {
    await renderScanner({hasTorch});
    expect(getCameraProps().torchMode).toBeUndefined();
    startSession();
    expect(getCameraProps().torchMode).toBe(torchMode);
  },
);
