import type {LabelFormatName, LabelRequest} from '@counterfoil/domain/labels';
import type {Item} from '@counterfoil/domain/schemas';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {downloadFile, type DownloadedFile} from '../../services';
import {registerSlice, type AppThunk, type RootState} from '../../store';
import {syncNow} from '../../sync';
import {selectItemById} from '../catalog';
import {createCodeGenerator} from '../items';
import {saveItems} from '../outbox';

const formatSlice = createSlice({
  name: 'labelFormat',
  initialState: 'sheet65' as LabelFormatName,
  reducers: {
    labelFormatUsed: (_format, {payload}: PayloadAction<LabelFormatName>) =>
      payload,
  },
});

export const selectLastLabelFormat = registerSlice(formatSlice, 'device');

function selectItemsWithoutCode(
  state: RootState,
  entries: readonly {itemId: string}[],
): Item[] {
  return entries
    .flatMap(({itemId}) => selectItemById(state, itemId) ?? [])
    .filter(item => !item.code);
}

/** Gives an in-store code to each item that has none, then fetches the labels. */
export function downloadLabels(
  request: LabelRequest,
): AppThunk<Promise<DownloadedFile>> {
  return async (dispatch, getState) => {
    dispatch(formatSlice.actions.labelFormatUsed(request.format));
    const generateCode = createCodeGenerator(getState());
    await dispatch(
      saveItems(
        selectItemsWithoutCode(getState(), request.entries).map(item => ({
          item: {...item, code: generateCode(item.id)},
        })),
      ),
    );
    // The server prints its own copy of each code and price.
    await dispatch(syncNow());
    return dispatch(
      downloadFile({url: '/labels/pdf', method: 'POST', data: request}),
    );
  };
}
