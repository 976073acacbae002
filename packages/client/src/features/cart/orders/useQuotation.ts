import {createBillParties} from '@counterfoil/domain/billing';
import {
  describeQuotation,
  type DocumentContent,
} from '@counterfoil/domain/receipt';
import {useAppSelector, useAppStore} from '../../../store';
import {useCurrentStore} from '../../catalog';
import {getCurrentTime} from '../../session';
import {selectCartParties, selectPricedCart} from '../state/cartSelectors';
import {selectCart} from '../state/cartSlice';
import {recordQuotedPrices} from '../state/heldBills';

interface Quotation {
  /** Records the open quotation's prices and returns its document. */
  issueQuotation(): DocumentContent;
  phone: string | null | undefined;
}

export function useQuotation(): Quotation {
  const {dispatch, getState} = useAppStore();
  const store = useCurrentStore();
  const parties = useAppSelector(selectCartParties) ?? createBillParties(store);

  function issueQuotation(): DocumentContent {
    dispatch(recordQuotedPrices());
    const quotation = {
      ...parties,
      ...selectPricedCart(getState()),
      name: selectCart(getState()).order?.name,
      createdAt: dispatch(getCurrentTime()),
    };
    return describeQuotation(quotation, store.timeZone);
  }

  return {issueQuotation, phone: parties.buyer?.phone};
}
