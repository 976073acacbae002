import {createScanFilter} from '@counterfoil/client/features/scanner';
import type {ScannedCode} from '@counterfoil/domain/barcodes';

const FRAME_INTERVAL_MS = 100;

/** Plays the camera in `video` and reports each code as it enters the view, until `signal` aborts. */
export async function scanCamera(
  video: HTMLVideoElement,
  signal: AbortSignal,
  onScan: (code: ScannedCode) => void,
): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: {facingMode: 'environment', width: {ideal: 1280}},
  });
  try {
    signal.throwIfAborted();
    video.srcObject = stream;
    const [{detectCodes}] = await Promise.all([
      import('./decoder'),
      video.play(),
    ]);
    const filterNewCodes = createScanFilter();
    while (!signal.aborted) {
      const codes = await detectCodes(video);
      signal.throwIfAborted();
      filterNewCodes(codes, performance.now()).forEach(code => onScan(code));
      await new Promise(resolve => setTimeout(resolve, FRAME_INTERVAL_MS));
    }
  } finally {
    stream.getTracks().forEach(track => track.stop());
  }
}
