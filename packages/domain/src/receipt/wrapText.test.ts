import {expect, it} from 'vitest';
import {wrapText} from './wrapText';

const measureLength = text => text.length;

it('breaks between words', () => {
  expect(wrapText('Basmati rice 5 kg', 12, measureLength)).toEqual([
    'Basmati rice',
    '5 kg',
  ]);
});

it('keeps a vowel sign with its consonant when it breaks a word', () => {
  expect(wrapText('किलोमी', 3, measureLength)).toEqual(['कि', 'लो', 'मी']);
});
