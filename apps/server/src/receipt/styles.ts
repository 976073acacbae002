import type {TextStyle} from '../pdf';
import type {Paragraph} from './PageWriter';

const TEXT_COLOR = '#0F172A';
const SECONDARY_COLOR = '#475569';
const ACCENT_COLOR = '#4F46E5';
const DANGER_COLOR = '#BE123C';

export const TINT_COLOR = '#EEF2FF';

export const TEXT_STYLES = {
  issuer: {fontSize: 16, isBold: true, color: TEXT_COLOR},
  title: {fontSize: 14, isBold: true, color: ACCENT_COLOR},
  stamp: {fontSize: 14, isBold: true, color: DANGER_COLOR},
  watermark: {fontSize: 84, isBold: true, color: DANGER_COLOR},
  total: {fontSize: 12, isBold: true, color: TEXT_COLOR},
  strong: {fontSize: 9, isBold: true, color: TEXT_COLOR},
  body: {fontSize: 9, color: TEXT_COLOR},
  secondary: {fontSize: 9, color: SECONDARY_COLOR},
  note: {fontSize: 7.5, color: SECONDARY_COLOR},
} satisfies Record<string, TextStyle>;

export function createParagraphs(
  style: TextStyle,
  ...texts: (string | undefined)[]
): Paragraph[] {
  return texts.map((text = '') => ({...style, text}));
}
