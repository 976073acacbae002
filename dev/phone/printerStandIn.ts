import type {PrinterTransport} from '../../apps/mobile/src/platform/types';
import {decodeEscPos} from '../../test/support/decodeEscPos';
import {showDialog} from './showDialog';

const COLUMN_WIDTH_DOTS = 12;
const LINE_HEIGHT_DOTS = 28;

type TextElement = {
  type: 'text';
  text: string;
  isBold: boolean;
  isDoubleHeight: boolean;
};
type ImageElement = {
  type: 'image';
  width: number;
  height: number;
  bits: Uint8Array;
};

function measureElement(element: TextElement | ImageElement): {
  width: number;
  height: number;
} {
  return element.type === 'image'
    ? element
    : {
        width: element.text.length * COLUMN_WIDTH_DOTS,
        height: LINE_HEIGHT_DOTS * (element.isDoubleHeight ? 2 : 1),
      };
}

function drawText(
  context: CanvasRenderingContext2D,
  {text, isBold, isDoubleHeight}: TextElement,
): void {
  context.save();
  context.scale(1, isDoubleHeight ? 2 : 1);
  context.font = `${isBold ? 'bold ' : ''}20px monospace`;
  context.fillText(text, 0, 20, text.length * COLUMN_WIDTH_DOTS);
  context.restore();
}

function drawImage(
  context: CanvasRenderingContext2D,
  {width, bits}: ImageElement,
): void {
  for (let dotIndex = 0; dotIndex < bits.length * 8; dotIndex += 1) {
    if ((bits[dotIndex >> 3] ?? 0) & (0x80 >> (dotIndex % 8))) {
      context.fillRect(dotIndex % width, Math.floor(dotIndex / width), 1, 1);
    }
  }
}

function drawReceipt(bytes: Uint8Array): HTMLCanvasElement {
  const elements = decodeEscPos(bytes).filter(({type}) => type !== 'cut') as (
    TextElement | ImageElement
  )[];
  const sizes = elements.map(measureElement);
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(...sizes.map(size => size.width));
  canvas.height = sizes.reduce((sum, size) => sum + size.height, 0);
  canvas.textContent = elements
    .map(element => (element.type === 'text' ? element.text : ''))
    .join('\n');
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  for (const element of elements) {
    if (element.type === 'text') {
      drawText(context, element);
    } else {
      drawImage(context, element);
    }
    context.translate(0, measureElement(element).height);
  }
  return canvas;
}

export const printerStandIn: PrinterTransport = {
  listPairedPrinters: async () => [
    {address: '00:11:22:33:44:55', name: 'Preview printer'},
  ],
  async writeBytes(_address, bytes) {
    showDialog('Printed receipt', drawReceipt(bytes));
  },
};
