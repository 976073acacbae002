import {describe, expect, it} from 'vitest';
import {isValidImei, isValidSerialNumber} from './serialNumber';

describe('isValidImei', () => {
  it('accepts exactly one check digit', () => {
    const validDigits = [...'0123456789'].filter(digit =>
      isValidImei(`49015420323751${digit}`),
    );
    expect(validDigits).toEqual(['8']);
  });

  it('rejects 14 digits', () => {
    expect(isValidImei('00000000000000')).toBe(false);
  });
});

describe('isValidSerialNumber', () => {
  it.each([
    ['SN-4471/B', true],
    ['490154203237518', true],
    ['490154203237519', false],
    ['', false],
    ['X'.repeat(101), false],
  ])('for %j returns %s', (text, expected) => {
    expect(isValidSerialNumber(text)).toBe(expected);
  });
});
