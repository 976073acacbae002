import type {ScannedCode, Symbology} from '@counterfoil/domain/barcodes';
import {
  BarcodeDetector,
  prepareZXingModule,
  type BarcodeFormat,
} from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

const SYMBOLOGIES = new Map<BarcodeFormat, Symbology>([
  ['ean_13', 'ean-13'],
  ['ean_8', 'ean-8'],
  ['upc_a', 'upc-a'],
  ['upc_e', 'upc-e'],
  ['code_128', 'code-128'],
  ['qr_code', 'qr'],
  ['data_matrix', 'unknown'],
]);

// By default the decoder is fetched from a public CDN.
prepareZXingModule({overrides: {locateFile: () => wasmUrl}});

const detector = new BarcodeDetector({formats: [...SYMBOLOGIES.keys()]});

export async function detectCodes(
  video: HTMLVideoElement,
): Promise<ScannedCode[]> {
  const barcodes = await detector.detect(video);
  return barcodes.map(({rawValue, format}) => ({
    value: rawValue,
    symbology: SYMBOLOGIES.get(format) ?? 'unknown',
  }));
}
