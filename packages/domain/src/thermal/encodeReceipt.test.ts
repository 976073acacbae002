import fc from 'fast-check';
import {describe, expect, it, vi} from 'vitest';
import {
  buildBillWithLines,
  buildStore,
} from '../../../../test/support/builders';
import {
  decodeEscPos,
  readPrintedLines,
} from '../../../../test/support/decodeEscPos';
import {describeBill} from '../receipt';
import {encodeReceipt} from './encodeReceipt';
import {THERMAL_PAPER_NAMES, THERMAL_PAPERS} from './paper';
import {RASTER_LINE_HEIGHT_DOTS, splitLineBitmaps} from './raster';

function createBlankBitmap(widthDots) {
  return new Uint8Array((widthDots / 8) * RASTER_LINE_HEIGHT_DOTS);
}

/** Draws each text as 8 dots in the top left corner. */
async function rasterizeAsDash(texts, widthDots) {
  return texts.map(() => createBlankBitmap(widthDots).fill(0xff, 0, 1));
}

async function failToRasterize() {
  throw new Error('toDataURL failed');
}

function encodeBill({
  paper = 'mm58',
  rasterize = failToRasterize,
  ...overrides
}) {
  const content = describeBill(buildBillWithLines(overrides), 'Asia/Kolkata');
  return encodeReceipt(content, THERMAL_PAPERS[paper], rasterize);
}

function readImages(bytes) {
  return decodeEscPos(bytes).filter(({type}) => type === 'image');
}

it('prints ₹118 as Rs 118.00', async () => {
  expect(decodeEscPos(await encodeBill({}))).toContainEqual({
    type: 'text',
    text: 'Total                  Rs 118.00',
    isBold: true,
    isDoubleHeight: true,
  });
});

it('wraps a 40-character name on 32 columns and keeps each amount with its item', async () => {
  const bytes = await encodeBill({
    lines: [
      {name: 'Prestige Deluxe Alpha Pressure Cooker 5L', unitPrice: '9999'},
      {name: 'Pen', unitPrice: '12'},
    ],
  });

  expect(readPrintedLines(bytes).join('\n')).toContain(
    [
      'Prestige Deluxe Alpha Pressure',
      'Cooker 5L',
      '1 pcs x 9,999.00        9,999.00',
      'GST 18%',
      'Pen',
      '1 pcs x 12.00              12.00',
    ].join('\n'),
  );
});

it.each([
  ['mm58', 32, false],
  ['mm80', 48, true],
  ['mm80Narrow', 42, true],
])(
  'prints %s paper with %i columns (cut: %s)',
  async (paper, columnCount, isCut) => {
    const bytes = await encodeBill({paper});

    expect(readPrintedLines(bytes)).toContain('-'.repeat(columnCount));
    expect(decodeEscPos(bytes).at(-1).type === 'cut').toBe(isCut);
  },
);

it('prints the table and dishes of a kitchen ticket at double height', async () => {
  const ticket = {
    title: 'Kitchen ticket',
    issuer: {name: 'Table 4', details: []},
    fields: [{label: 'Time', value: '1:05 pm'}],
    sections: [
      {rows: [{label: 'Masala dosa', value: '2 pcs', isEmphasized: true}]},
    ],
  };

  const bytes = await encodeReceipt(
    ticket,
    THERMAL_PAPERS.mm58,
    failToRasterize,
  );

  expect(decodeEscPos(bytes).filter(line => line.isDoubleHeight)).toMatchObject(
    [{text: '            Table 4'}, {text: 'Masala dosa                2 pcs'}],
  );
});

it('sends no control character of a name to the printer', async () => {
  const bytes = await encodeBill({lines: [{name: 'Tea\x1dV\x01bags'}]});

  expect(readPrintedLines(bytes)).toContain('Tea V bags');
});

it('fits any name on any paper, in ASCII', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.string({unit: 'binary', maxLength: 120, size: 'max'}),
      fc.constantFrom(...THERMAL_PAPER_NAMES),
      async (name, paper) => {
        const lines = readPrintedLines(
          await encodeBill({paper, lines: [{name}]}),
        );
        return lines.every(
          line => line.length <= THERMAL_PAPERS[paper].columnCount,
        );
      },
    ),
    {seed: 1},
  );
});

describe('a script that the printer lacks', () => {
  const lines = [{name: 'चावल'}, {name: 'சர்க்கரை'}];

  it('is printed as an image', async () => {
    const rasterize = vi.fn(rasterizeAsDash);

    const bytes = await encodeBill({lines, rasterize});

    expect(rasterize).toHaveBeenCalledExactlyOnceWith(['चावल', 'சர்க்கரை'], 384);
    expect(readImages(bytes)).toMatchObject([
      {width: 384, height: 32},
      {width: 384, height: 32},
    ]);
  });

  it('is centred at double height in a store name', async () => {
    const bytes = await encodeBill({
      store: buildStore({name: 'शर्मा स्टोर'}),
      rasterize: rasterizeAsDash,
    });

    const [{height, bits}] = readImages(bytes);
    expect(height).toBe(64);
    expect([...bits.keys()].filter(index => bits[index])).toEqual([
      23,
      48 + 23,
    ]);
  });

  it.each([
    ['fails', failToRasterize],
    [
      'draws nothing',
      async (texts, widthDots) => texts.map(() => createBlankBitmap(widthDots)),
    ],
  ])('is transliterated when the rasterizer %s', async (_case, rasterize) => {
    expect(readPrintedLines(await encodeBill({lines, rasterize}))).toEqual(
      expect.arrayContaining(['chaval', 'sarkkarai']),
    );
  });
});

it('packs the pixels of each line into bits, leftmost dot first', () => {
  const lineByteCount = 8 * RASTER_LINE_HEIGHT_DOTS * 4;
  const pixels = new Uint8Array(2 * lineByteCount).fill(255);
  pixels[0] = 0;
  pixels[lineByteCount + 7 * 4] = 0;

  expect(splitLineBitmaps(pixels, 8).map(bitmap => bitmap[0])).toEqual([
    0x80, 0x01,
  ]);
});
