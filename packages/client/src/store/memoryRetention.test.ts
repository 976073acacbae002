import {Session} from 'node:inspector/promises';
import {setImmediate as waitForNextTask} from 'node:timers/promises';
import {MAX_LINES_PER_BILL} from '@counterfoil/domain/schemas';
import {expect, it} from 'vitest';
import {startCart} from '../../../../test/support/startCart';
import {cartCleared} from '../features/cart/state/cartSlice';
import {summarizeLines} from '../features/cart/state/priceCart';
import {selectAllItems} from '../features/catalog';

const ITEMS = [{code: 'A'}];

async function isRetained(reference) {
  // A WeakRef keeps its target until the task that created it ends.
  await waitForNextTask();
  const session = new Session();
  session.connect();
  await session.post('HeapProfiler.collectGarbage');
  await waitForNextTask();
  session.disconnect();
  return reference.deref() !== undefined;
}

it("releases the summary of a stored bill's lines after later bills", async () => {
  const {completeBill, scanCode} = await startCart({items: ITEMS});
  scanCode('A');
  const {lines} = await completeBill();
  const reference = new WeakRef(summarizeLines(lines));

  for (let count = 0; count < 2 * MAX_LINES_PER_BILL; count += 1) {
    summarizeLines([{...lines[0]}]);
  }

  expect(await isRetained(reference)).toBe(false);
});

it('releases the state that a list or a scan last read', async () => {
  const {dispatch, getState, scanCode} = await startCart({items: ITEMS});
  const reference = new WeakRef(getState());
  selectAllItems(getState());
  scanCode('A');

  dispatch(cartCleared());

  expect(await isRetained(reference)).toBe(false);
});
