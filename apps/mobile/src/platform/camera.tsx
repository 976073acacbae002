import type {ScannedCode, Symbology} from '@counterfoil/domain/barcodes';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  VisionCamera,
  type CameraDevice,
} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type Barcode,
  type BarcodeFormat,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type {CameraService, ScannerViewProps} from './types';

const SYMBOLOGIES: Partial<Record<BarcodeFormat, Symbology>> = {
  'ean-13': 'ean-13',
  'ean-8': 'ean-8',
  'upc-a': 'upc-a',
  'upc-e': 'upc-e',
  'code-128': 'code-128',
  'qr-code': 'qr',
};
/** A module constant, because useBarcodeScannerOutput creates a new output when this reference changes. */
const BARCODE_FORMATS = Object.keys(SYMBOLOGIES) as TargetBarcodeFormat[];

function convertBarcodes(barcodes: Barcode[]): ScannedCode[] {
  return barcodes.flatMap(({rawValue, format}) =>
    rawValue
      ? [{value: rawValue, symbology: SYMBOLOGIES[format] ?? 'unknown'}]
      : [],
  );
}

function ScannerView({
  isActive,
  isTorchOn,
  onCodesDetected,
  onReady,
  onUnavailable,
}: ScannerViewProps): ReactElement | null {
  const [device, setDevice] = useState<CameraDevice>();
  const [isRunning, setIsRunning] = useState(false);
  const reportUnavailable = useEffectEvent(onUnavailable);
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => onCodesDetected(convertBarcodes(barcodes)),
    // This error concerns one frame, and the next frame is analyzed anyway.
    onError: () => {},
  });

  // useCameraDevice is not used: it returns undefined both while loading and when there is no camera.
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      backCamera => (backCamera ? setDevice(backCamera) : reportUnavailable()),
      () => reportUnavailable(),
    );
  }, []);

  if (!device) {
    return null;
  }
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={isActive}
      // Setting a torch mode fails without a torch or a running session.
      torchMode={
        device.hasTorch && isActive && isRunning ? torchMode : undefined
      }
      enableNativeTapToFocusGesture
      onStarted={() => {
        setIsRunning(true);
        onReady({hasTorch: device.hasTorch});
      }}
      onStopped={() => setIsRunning(false)}
      // A running session also reports harmless errors here, such as a superseded torch change.
      onError={() => isActive && !isRunning && onUnavailable()}
    />
  );
}

export const cameraService: CameraService = {
  ScannerView,
  hasPermission: () => VisionCamera.cameraPermissionStatus === 'authorized',
  requestPermission: () => VisionCamera.requestCameraPermission(),
};
