/** Kannel's max-messages must be at least this, or it cuts the text and still answers 202. */
export const MAX_SMS_SEGMENTS = 10;

const GSM_TEXT = /^[\n\r\f -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*$/;
const GSM_EXTENSION_CHARACTER = /[\f^{}\\[\]~|€]/;

const GSM_LENGTHS = {single: 160, concatenated: 153};
const UCS2_LENGTHS = {single: 70, concatenated: 67};

/** Whether text fits the GSM 03.38 alphabet. Any other text is sent as UCS-2. */
export function isGsmText(text: string): boolean {
  return GSM_TEXT.test(text);
}

export function countSmsSegments(text: string): number {
  const isGsm = isGsmText(text);
  const {single, concatenated} = isGsm ? GSM_LENGTHS : UCS2_LENGTHS;
  const characterLengths = text
    .split('')
    .map(character =>
      isGsm && GSM_EXTENSION_CHARACTER.test(character) ? 2 : 1,
    );
  if (characterLengths.reduce((sum, length) => sum + length, 0) <= single) {
    return 1;
  }
  // The two septets of an extension character are never split between segments.
  let segmentCount = 0;
  let freeLength = 0;
  for (const length of characterLengths) {
    if (length > freeLength) {
      segmentCount += 1;
      freeLength = concatenated;
    }
    freeLength -= length;
  }
  return segmentCount;
}
