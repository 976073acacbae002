import {expect, it} from 'vitest';
import {parseIntegerInput} from './parseIntegerInput';

it('converts digits to a number', () => {
  expect(parseIntegerInput('012')).toBe(12);
});

it.each(['', '1.5', '-3', '1e3'])('returns "%s" as typed', text => {
  expect(parseIntegerInput(text)).toBe(text);
});
