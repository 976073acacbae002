/** A person can roll over fewer keys than this at a scanner's speed, so a shorter code needs more evidence. */
const MIN_LONG_CODE_LENGTH = 4;
const MIN_PAUSE_BEFORE_SHORT_CODE_MS = 500;
const MAX_AVERAGE_INTERVAL_MS = 35;
/** Allows for a Bluetooth scanner, which delivers keystrokes in uneven packets. */
export const MAX_INTERVAL_MS = 120;

interface KeySequence {
  text: string;
  /** "ambiguous" is a slow scanner or very fast typing. */
  source: 'scanner' | 'ambiguous' | 'typing';
}

/** Tells a keyboard scanner's keystrokes from typing by their timing. */
export class KeystrokeBuffer {
  private text = '';
  private firstTimeMs = 0;
  private lastTimeMs = 0;
  private followsTyping = false;

  /** Whether a key at `timeMs` continues the buffered sequence. */
  isContinuedAt(timeMs: number): boolean {
    return this.text !== '' && timeMs - this.lastTimeMs <= MAX_INTERVAL_MS;
  }

  appendCharacter(character: string, timeMs: number): void {
    if (!this.isContinuedAt(timeMs)) {
      this.followsTyping =
        this.text !== '' &&
        timeMs - this.lastTimeMs < MIN_PAUSE_BEFORE_SHORT_CODE_MS;
      this.text = '';
      this.firstTimeMs = timeMs;
    }
    this.text += character;
    this.lastTimeMs = timeMs;
  }

  /** Empties the buffer at a terminator key. */
  consumeSequence(timeMs: number): KeySequence {
    const sequence = {text: this.text, source: this.detectSource(timeMs)};
    this.text = '';
    return sequence;
  }

  private detectSource(terminatorTimeMs: number): KeySequence['source'] {
    const {length} = this.text;
    const isShort = length < MIN_LONG_CODE_LENGTH;
    if (
      !this.isContinuedAt(terminatorTimeMs) ||
      (isShort && this.followsTyping)
    ) {
      return 'typing';
    }
    const averageIntervalMs = isShort
      ? (terminatorTimeMs - this.firstTimeMs) / length
      : (this.lastTimeMs - this.firstTimeMs) / (length - 1);
    return averageIntervalMs <= MAX_AVERAGE_INTERVAL_MS
      ? 'scanner'
      : 'ambiguous';
  }
}
