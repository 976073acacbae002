import {act, waitFor} from '@testing-library/react-native';
import {CODE_ABSENCE_MS} from '@counterfoil/client/features/scanner';
import {useEffect, useEffectEvent} from 'react';
import type {
  CameraService,
  ScannerViewProps,
} from '../../../apps/mobile/src/platform/types';

export class FakeCamera implements CameraService {
  isPermissionGranted = true;
  isAvailable = true;
  /** The props of the mounted scanner views, oldest first. */
  readonly views = new Set<ScannerViewProps>();

  get activeView() {
    return [...this.views].find(view => view.isActive);
  }

  hasPermission = () => this.isPermissionGranted;
  requestPermission = async () => this.isPermissionGranted;
  ScannerView = createScannerView(this);

  /** Delivers one frame that contains the code. */
  async showCode(value: string, symbology = 'unknown') {
    await waitFor(() => expect(this.activeView).toBeDefined());
    await act(async () =>
      this.activeView.onCodesDetected([{value, symbology}]),
    );
  }

  /** Delivers empty frames that span CODE_ABSENCE_MS. */
  hideCode() {
    this.activeView?.onCodesDetected([]);
    const laterTime = Date.now() + CODE_ABSENCE_MS;
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(laterTime);
    this.activeView?.onCodesDetected([]);
    nowSpy.mockRestore();
  }
}

function createScannerView(camera: FakeCamera) {
  return function FakeScannerView(props: ScannerViewProps) {
    const reportStart = useEffectEvent(() =>
      camera.isAvailable
        ? props.onReady({hasTorch: true})
        : props.onUnavailable(),
    );
    useEffect(() => reportStart(), []);
    useEffect(() => {
      camera.views.add(props);
      return () => void camera.views.delete(props);
    });
    return null;
  };
}
