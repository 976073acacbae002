import {
  describeSeller,
  type DocumentContent,
} from '@counterfoil/domain/receipt';
import type {ThermalPaperName} from '@counterfoil/domain/thermal';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {LANGUAGE_NAMES} from '../../locales';
import {registerSlice, useAppDispatch, useAppSelector} from '../../store';
import {useCurrentStore} from '../catalog';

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

/** Returns a page that shows the paper's edges and each script. */
export function useTestPage(): DocumentContent {
  const {t} = useTranslation('delivery');
  return {
    title: t('printer.testTitle'),
    issuer: describeSeller(useCurrentStore()),
    fields: [],
    sections: [
      {
        rows: Object.values(LANGUAGE_NAMES).map(label => ({
          label,
          value: '1234567890',
        })),
      },
    ],
  };
}
