import type {PrinterTransport} from './types';

/** iOS reaches only MFi accessories over Bluetooth Classic. Metro selects printer.android.ts on Android. */
export const printerTransport: PrinterTransport | null = null;
