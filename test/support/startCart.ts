import {
  addScannedCode,
  completeSale,
  selectCartLinesNewestFirst,
} from '@counterfoil/client/features/cart';
import {selectLocalBillById} from '@counterfoil/client/features/outbox';
import {onTestFinished} from 'vitest';
import {createReadyClient} from './client';

/** Returns an offline createReadyClient(options), with shortcuts for its cart. */
export async function startCart(options) {
  const device = await createReadyClient(options);
  onTestFinished(() => device.client.stop());
  device.services.network.set(false);
  device.server.isUnreachable = true;
  const {dispatch, getState} = device;
  return {
    ...device,
    scanCode: (value: string) =>
      dispatch(addScannedCode({value, symbology: 'unknown'})),
    getLines: () => selectCartLinesNewestFirst(getState()),
    completeBill: async () => {
      const sale = await dispatch(completeSale());
      return selectLocalBillById(getState(), sale?.billId);
    },
  };
}
