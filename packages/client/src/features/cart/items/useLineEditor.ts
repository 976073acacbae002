import type {CartLine, PricedLine} from '@counterfoil/domain/cart';
import {useCallback, useState} from 'react';
import {useAppSelector, useAppStore} from '../../../store';
import {selectCartLineById} from '../state/cartSelectors';
import {lineRemoved, selectCart} from '../state/cartSlice';

interface LineEditor {
  editedLine: PricedLine | undefined;
  /** provisionalLine was added only to ask for its qty. It is removed if the editor closes without a save. */
  editLine(lineId: string | null, provisionalLine?: CartLine): void;
  closeEditor(): void;
}

export function useLineEditor(): LineEditor {
  const {dispatch, getState} = useAppStore();
  const [target, setTarget] = useState<{
    lineId: string | null;
    provisionalLine?: CartLine;
  }>({lineId: null});
  return {
    editedLine: useAppSelector(state =>
      selectCartLineById(state, target.lineId),
    ),
    editLine: useCallback(
      (lineId, provisionalLine) => setTarget({lineId, provisionalLine}),
      [],
    ),
    closeEditor() {
      const {provisionalLine} = target;
      setTarget({lineId: null});
      // A save replaces the line object.
      if (
        provisionalLine &&
        selectCart(getState()).lines.includes(provisionalLine)
      ) {
        dispatch(lineRemoved(provisionalLine.id));
      }
    },
  };
}
