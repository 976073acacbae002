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
  return buffer.consumeScannedText(startTimeMs + text.length * intervalMs);
}

it.each([0, 5, 30])('reads keystrokes %i ms apart as a scan', intervalMs => {
  expect(
    sendKeystrokes(new KeystrokeBuffer(), '8901234567890', intervalMs),
  ).toBe('8901234567890');
});

it.each([60, 200])('reads keystrokes %i ms apart as typing', intervalMs => {
  expect(
    sendKeystrokes(new KeystrokeBuffer(), '8901234567890', intervalMs),
  ).toBeNull();
});

it('reads three rapid keystrokes as typing', () => {
  expect(sendKeystrokes(new KeystrokeBuffer(), '120', 10)).toBeNull();
});

it('leaves earlier typing out of a scan', () => {
  const buffer = new KeystrokeBuffer();
  buffer.appendCharacter('2', 0);
  expect(sendKeystrokes(buffer, 'SKU-1', 5, 400)).toBe('SKU-1');
});

it('separates consecutive scans', () => {
  const buffer = new KeystrokeBuffer();
  expect([
    sendKeystrokes(buffer, 'SKU-1', 5),
    sendKeystrokes(buffer, 'SKU-2', 5, 30),
  ]).toEqual(['SKU-1', 'SKU-2']);
});
