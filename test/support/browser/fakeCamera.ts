import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {prepareZXingModule, writeBarcode} from 'zxing-wasm/writer';

export interface CameraCode {
  format: 'EAN13' | 'QRCode';
  text: string;
}

const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 360;
const FRAMES_PER_SECOND = 5;
const BLACK = 16;
const WHITE = 235;
const NEUTRAL_CHROMA = 128;
const SYMBOL_HEIGHT_PX = 200;
const EAN_MODULE_WIDTH_PX = 4;

async function encodeSymbol({format, text}: CameraCode) {
  // By default the encoder is fetched from a public CDN.
  const wasmPath = createRequire(import.meta.url).resolve(
    'zxing-wasm/writer/zxing_writer.wasm',
  );
  prepareZXingModule({overrides: {wasmBinary: await readFile(wasmPath)}});
  const {symbol, error} = await writeBarcode(text, {format});
  if (error) {
    throw new Error(`cannot encode "${text}" as ${format}: ${error}`);
  }
  return symbol;
}

/** Returns the luma plane of a frame with the code at its center. */
async function drawCode(code: CameraCode) {
  const symbol = await encodeSymbol(code);
  const width =
    code.format === 'QRCode'
      ? SYMBOL_HEIGHT_PX
      : symbol.width * EAN_MODULE_WIDTH_PX;
  const left = (FRAME_WIDTH - width) / 2;
  const top = (FRAME_HEIGHT - SYMBOL_HEIGHT_PX) / 2;
  const luma = Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT, WHITE);
  for (let y = 0; y < SYMBOL_HEIGHT_PX; y += 1) {
    const row = Math.floor((y * symbol.height) / SYMBOL_HEIGHT_PX);
    for (let x = 0; x < width; x += 1) {
      const column = Math.floor((x * symbol.width) / width);
      if (symbol.data[row * symbol.width + column] === 0) {
        luma[(top + y) * FRAME_WIDTH + left + x] = BLACK;
      }
    }
  }
  return luma;
}

/** Encodes one grey frame as YUV4MPEG2, which Chromium plays in a loop. */
function encodeVideo(luma: Buffer) {
  return Buffer.concat([
    Buffer.from(
      `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F${FRAMES_PER_SECOND}:1 Ip A1:1 C420jpeg\nFRAME\n`,
    ),
    luma,
    Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA),
  ]);
}

/** A camera for Chromium that plays a generated video. A page needs `permissions: ['camera']` to open it. */
export async function createFakeCamera() {
  const directory = await mkdtemp(join(tmpdir(), 'counterfoil-camera-'));
  const videoPath = join(directory, 'camera.y4m');
  return {
    chromiumArgs: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${videoPath}`,
    ],
    /** Chromium reads the video when a page opens the camera, so call this first. */
    async showCode(code: CameraCode) {
      await writeFile(videoPath, encodeVideo(await drawCode(code)));
    },
    close: () => rm(directory, {recursive: true}),
  };
}
