import {expect, it} from 'vitest';
import {createScanFilter} from './scanFilter';

const FRAME_INTERVAL_MS = 100;
const tea = {value: '0012345678905', symbology: 'ean-13'} as const;
const soap = {value: 'SOAP-1', symbology: 'qr'} as const;

function repeatFrame(codes, frameCount) {
  return Array.from({length: frameCount}, () => codes);
}

function filterFrames(frames) {
  const filter = createScanFilter();
  return frames.flatMap((codes, index) =>
    filter(codes, index * FRAME_INTERVAL_MS),
  );
}

it('counts a code held in view once', () => {
  expect(filterFrames(repeatFrame([tea], 100))).toEqual([tea]);
});

it('counts a code again after it has left the view', () => {
  expect(filterFrames([[tea], ...repeatFrame([], 10), [tea]])).toEqual([
    tea,
    tea,
  ]);
});

it('ignores short detection gaps', () => {
  const gap = repeatFrame([], 5);
  expect(filterFrames([[tea], ...gap, [tea], ...gap, [tea]])).toEqual([tea]);
});

it('counts two codes that are detected alternately once each', () => {
  expect(filterFrames(repeatFrame([[tea], [soap]], 20).flat())).toEqual([
    tea,
    soap,
  ]);
});

it('treats the UPC-A and EAN-13 forms as one code', () => {
  expect(
    filterFrames([[tea], [{value: '012345678905', symbology: 'upc-a'}]]),
  ).toEqual([tea]);
});

it('does not count time without frames as absence', () => {
  const filter = createScanFilter();
  filter([tea], 0);
  filter([], 60_000);
  expect(filter([tea], 60_100)).toEqual([]);
});
