import {setFieldValue} from './fieldState';

const RELEASE_DELAY_MS = 50;

/** Characters that are kept out of a field until the keys pause. Rendering each one would delay a scan. */
export class WithheldText {
  private field: HTMLInputElement | null = null;
  private text = '';
  private timer: ReturnType<typeof setTimeout> | undefined;

  /** Withholds a sequence that starts with a digit in an empty input with data-scan-input. Returns whether it withheld character. */
  withholdCharacter(target: EventTarget | null, character: string): boolean {
    if (target !== this.field) {
      this.releaseText();
      if (!isEmptyScanInput(target) || !/\d/.test(character)) {
        return false;
      }
      this.field = target;
    }
    this.text += character;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.releaseText(), RELEASE_DELAY_MS);
    return true;
  }

  /** Writes the withheld characters to their field. */
  releaseText(): void {
    const {field, text} = this;
    this.discardText();
    if (field) {
      setFieldValue(field, text + field.value);
    }
  }

  discardText(): void {
    clearTimeout(this.timer);
    this.field = null;
    this.text = '';
  }
}

function isEmptyScanInput(
  target: EventTarget | null,
): target is HTMLInputElement {
  return (
    target instanceof HTMLInputElement &&
    target.value === '' &&
    target.hasAttribute('data-scan-input')
  );
}
