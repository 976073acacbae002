const MIN_CODE_LENGTH = 4;
const MAX_AVERAGE_INTERVAL_MS = 35;
/** Allows for a Bluetooth scanner, which delivers keystrokes in uneven packets. */
const MAX_INTERVAL_MS = 120;

/** Tells a keyboard scanner's keystrokes from typing by their timing. */
export class KeystrokeBuffer {
  private text = '';
  private firstTimeMs = 0;
  private lastTimeMs = 0;

  /** Whether a key at `timeMs` continues the buffered sequence. */
  isContinuedAt(timeMs: number): boolean {
    return this.text !== '' && timeMs - this.lastTimeMs <= MAX_INTERVAL_MS;
  }

  appendCharacter(character: string, timeMs: number): void {
    if (!this.isContinuedAt(timeMs)) {
      this.text = '';
      this.firstTimeMs = timeMs;
    }
    this.text += character;
    this.lastTimeMs = timeMs;
  }

  /** Empties the buffer at a terminator key. Returns its text if a scanner sent it, else null. */
  consumeScannedText(timeMs: number): string | null {
    const {text} = this;
    const averageIntervalMs =
      (this.lastTimeMs - this.firstTimeMs) / (text.length - 1);
    const isScan =
      this.isContinuedAt(timeMs) &&
      text.length >= MIN_CODE_LENGTH &&
      averageIntervalMs <= MAX_AVERAGE_INTERVAL_MS;
    this.text = '';
    return isScan ? text : null;
  }
}
