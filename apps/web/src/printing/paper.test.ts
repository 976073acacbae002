import {expect, it} from 'vitest';
import {createPageRule, getPaperSize} from './paper';

it('makes a roll page as long as its content and margins', () => {
  expect(createPageRule(getPaperSize('80mm'), 960)).toBe(
    '@page { size: 80mm 263mm; margin: 4mm; }',
  );
});

it('keeps a short roll page in portrait', () => {
  expect(createPageRule(getPaperSize('58mm'), 20)).toContain('size: 58mm 59mm');
});

it('keeps a label at its fixed size', () => {
  expect(createPageRule({widthMm: 50, heightMm: 25}, 5000)).toBe(
    '@page { size: 50mm 25mm; margin: 0mm; }',
  );
});
