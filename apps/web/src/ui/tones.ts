import type {IconType} from 'react-icons';
import {
  IoAlertCircle,
  IoCheckmarkCircle,
  IoInformationCircle,
  IoWarning,
} from 'react-icons/io5';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

/** A tinted background with matching text. */
export const TONE_CLASSES: Record<Tone, string> = {
  neutral: 'tinted [--tone:var(--color-secondary)]',
  accent: 'tinted [--tone:var(--color-accent-text)]',
  success: 'tinted [--tone:var(--color-success)]',
  warning: 'tinted [--tone:var(--color-warning)]',
  danger: 'tinted [--tone:var(--color-danger)]',
};

export const TONE_ICONS: Record<Tone, IconType> = {
  neutral: IoInformationCircle,
  accent: IoInformationCircle,
  success: IoCheckmarkCircle,
  warning: IoWarning,
  danger: IoAlertCircle,
};
