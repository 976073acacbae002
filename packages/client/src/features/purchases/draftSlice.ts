import {
  addLineSerialNumber,
  type DraftLine,
  type PurchaseInput,
} from '@counterfoil/domain/purchases';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {registerSlice} from '../../store';

export type PurchaseHeader = Omit<PurchaseInput, 'id' | 'kind' | 'lines'>;

interface PurchaseDraft {
  /** The id of the first line added. It is stored so that a retry after a lost response or a restart saves one purchase. */
  id: string | null;
  header: Partial<PurchaseHeader>;
  lines: DraftLine[];
  /** The line that was added or changed last. */
  latestLineId: string | null;
}

const initialState: PurchaseDraft = {
  id: null,
  header: {},
  lines: [],
  latestLineId: null,
};

const draftSlice = createSlice({
  name: 'purchaseDraft',
  initialState,
  reducers: {
    draftHeaderChanged(draft, {payload}: PayloadAction<PurchaseHeader>) {
      draft.header = payload;
    },
    draftLineSet(draft, {payload: line}: PayloadAction<DraftLine>) {
      const index = draft.lines.findIndex(({id}) => id === line.id);
      draft.lines[index < 0 ? draft.lines.length : index] = line;
      draft.latestLineId = line.id;
      draft.id ??= line.id;
    },
    draftSerialNumberAdded(
      draft,
      {payload}: PayloadAction<{lineId: string; serialNumber: string}>,
    ) {
      draft.lines = draft.lines.map(line =>
        line.id === payload.lineId
          ? addLineSerialNumber(line, payload.serialNumber)
          : line,
      );
    },
    draftLineRemoved(draft, {payload: lineId}: PayloadAction<string>) {
      draft.lines = draft.lines.filter(({id}) => id !== lineId);
      if (draft.lines.length === 0) {
        draft.id = null;
      }
    },
    draftCleared: () => initialState,
  },
});

export const {
  draftHeaderChanged,
  draftLineSet,
  draftSerialNumberAdded,
  draftLineRemoved,
  draftCleared,
} = draftSlice.actions;
export const selectPurchaseDraft = registerSlice(draftSlice, 'store');
