import {expect, it} from 'vitest';
import {KeystrokeBuffer} from './KeystrokeBuffer';

function sendKeystrokes(
  buffer: KeystrokeBuffer,
  text: string,
  intervalMs: number,
  startTimeMs = 0,
) {
  [...text].forEach((character, index) =>
    buffer.appendCharacter(character, startTimeMs + index * intervalMs),
  );
  return buffer.consumeSequence(startTimeMs + text.length * intervalMs);
}

it.each([
  [0, 'scanner'],
  [5, 'scanner'],
  [30, 'scanner'],
  [60, 'ambiguous'],
  [120, 'ambiguous'],
  [200, 'typing'],
])(
  'classifies keystrokes %i ms apart as %s, at any length',
  (intervalMs, source) => {
    for (const text of ['7', '890', '8901234567890']) {
      expect(
        sendKeystrokes(new KeystrokeBuffer(), text, intervalMs).source,
      ).toBe(source);
    }
  },
);

it('does not read two rolled-over keys before a slower Enter as a scan', () => {
  const buffer = new KeystrokeBuffer();
  buffer.appendCharacter('2', 0);
  buffer.appendCharacter('0', 20);
  expect(buffer.consumeSequence(120).source).toBe('ambiguous');
});

it('reads the rapid end of a typed amount as typing', () => {
  const buffer = new KeystrokeBuffer();
  buffer.appendCharacter('5', 0);
  expect(sendKeystrokes(buffer, '0', 20, 200).source).toBe('typing');
});

it('leaves earlier typing out of a scan', () => {
  const buffer = new KeystrokeBuffer();
  buffer.appendCharacter('2', 0);
  expect(sendKeystrokes(buffer, 'SKU-1', 5, 400)).toEqual({
    text: 'SKU-1',
    source: 'scanner',
  });
});

it('separates consecutive scans', () => {
  const buffer = new KeystrokeBuffer();
  expect([
    sendKeystrokes(buffer, 'SKU-1', 5),
    sendKeystrokes(buffer, '12', 5, 30),
  ]).toEqual([
    {text: 'SKU-1', source: 'scanner'},
    {text: '12', source: 'scanner'},
  ]);
});
