import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {renderPageAsImage} from 'unpdf';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';
import {readPdfPages} from './readPdfPages';

const LABEL_PRINTER_DPI = 203.2;

// PDF.js needs this method to draw a font, and Node 20 lacks it.
ArrayBuffer.prototype.transferToFixedLength ??= function (byteLength) {
  return this.slice(0, byteLength);
};

const wasmPath = createRequire(import.meta.url).resolve(
  'zxing-wasm/reader/zxing_reader.wasm',
);
prepareZXingModule({overrides: {wasmBinary: readFileSync(wasmPath)}});

/** Renders each page at a label printer's resolution, and returns the text of its barcodes. */
export async function decodePdfBarcodes(bytes: Uint8Array) {
  const codes = [];
  for (const pageIndex of (await readPdfPages(bytes)).keys()) {
    const image = await renderPageAsImage(
      new Uint8Array(bytes),
      pageIndex + 1,
      {
        canvasImport: () => import('@napi-rs/canvas'),
        scale: LABEL_PRINTER_DPI / 72,
      },
    );
    codes.push(...(await readBarcodes(image)).map(result => result.text));
  }
  return codes;
}
