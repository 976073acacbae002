import type {ThermalPaperName} from '@counterfoil/domain/thermal';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {useEffect, useRef} from 'react';
import {registerSlice, useAppDispatch, useAppSelector} from '../../store';

export interface PrintSettings {
  isAutomatic: boolean;
  bluetoothPrinter: {address: string; name: string} | null;
  bluetoothPaper: ThermalPaperName;
  browserPaper: '58mm' | '80mm' | 'a4';
}

const initialState: PrintSettings = {
  isAutomatic: false,
  bluetoothPrinter: null,
  bluetoothPaper: 'mm58',
  browserPaper: '80mm',
};

const printSettingsSlice = createSlice({
  name: 'printSettings',
  initialState,
  reducers: {
    printSettingsChanged: (
      state,
      action: PayloadAction<Partial<PrintSettings>>,
    ) => ({...state, ...action.payload}),
  },
});
const selectPrintSettings = registerSlice(printSettingsSlice, 'device');

export function usePrintSettings(): [
  PrintSettings,
  (changes: Partial<PrintSettings>) => void,
] {
  const dispatch = useAppDispatch();
  return [
    useAppSelector(selectPrintSettings),
    changes =>
      dispatch(printSettingsSlice.actions.printSettingsChanged(changes)),
  ];
}

/** Calls print once for each newDocumentId, if automatic printing is on. */
export function useAutomaticPrint(
  newDocumentId: string | null,
  print: () => unknown,
): void {
  const [{isAutomatic}] = usePrintSettings();
  const handledId = useRef<string | null>(null);
  useEffect(() => {
    if (newDocumentId && newDocumentId !== handledId.current) {
      handledId.current = newDocumentId;
      if (isAutomatic) {
        print();
      }
    }
  });
}
