const ESC = 0x1b;
const GS = 0x1d;
const LINE_FEED = 0x0a;

/**
 * Decodes the ESC/POS commands that Counterfoil sends, and throws on any other byte.
 * Returns {type: 'text', text, isBold, isDoubleHeight}, {type: 'image', width, height, bits} and {type: 'cut'}.
 */
export function decodeEscPos(bytes) {
  const elements = [];
  let printMode = 0;
  let text = '';
  let offset = 0;
  while (offset < bytes.length) {
    const [byte, command, parameter] = bytes.subarray(offset, offset + 3);
    if (byte === ESC && command === 0x40) {
      offset += 2;
    } else if (byte === ESC && command === 0x21) {
      printMode = parameter;
      offset += 3;
    } else if (byte === ESC && command === 0x64) {
      offset += 3;
    } else if (byte === GS && command === 0x56) {
      elements.push({type: 'cut'});
      offset += 3;
    } else if (byte === GS && command === 0x76) {
      const rowByteCount = bytes[offset + 4] + bytes[offset + 5] * 256;
      const height = bytes[offset + 6] + bytes[offset + 7] * 256;
      const end = offset + 8 + rowByteCount * height;
      const bits = bytes.slice(offset + 8, end);
      elements.push({type: 'image', width: rowByteCount * 8, height, bits});
      offset = end;
    } else if (byte === LINE_FEED) {
      const isBold = Boolean(printMode & 0x08);
      const isDoubleHeight = Boolean(printMode & 0x10);
      elements.push({type: 'text', text, isBold, isDoubleHeight});
      text = '';
      offset += 1;
    } else if (byte >= 0x20 && byte <= 0x7e) {
      text += String.fromCharCode(byte);
      offset += 1;
    } else {
      throw new Error(`Unexpected byte ${byte} at offset ${offset}`);
    }
  }
  return elements;
}

export function readPrintedLines(bytes) {
  return decodeEscPos(bytes)
    .filter(element => element.type === 'text')
    .map(element => element.text);
}
