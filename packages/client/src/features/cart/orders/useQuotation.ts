import {createBillParties} from '@counterfoil/domain/billing';
import {
  describeQuotation,
  type DocumentContent,
} from '@counterfoil/domain/receipt';
import {useAppSelector, useAppStore} from '../../../store';
import {useCurrentStore} from '../../catalog';
import {getCurrentTime} from '../../session';
import {
  selectCartParties,
  selectHasCartLines,
  selectPricedCart,
} from '../state/cartSelectors';
import {selectCart} from '../state/cartSlice';
import {recordQuotedPrices} from '../state/heldBills';

interface Quotation {
  /** False while the quotation has no lines. */
  canIssue: boolean;
  /** Records the open quotation's prices and returns its document. */
  issueQuotation(): DocumentContent;
  phone: string | null | undefined;
}

export function useQuotation(): Quotation {
  const {dispatch, getState} = useAppStore();
  const store = useCurrentStore();
  const canIssue = useAppSelector(selectHasCartLines);
  const parties = useAppSelector(selectCartParties) ?? createBillParties(store);

  function issueQuotation(): DocumentContent {
    dispatch(recordQuotedPrices());
    const name = selectCart(getState()).order?.name;
    const quotation = {
      ...parties,
      ...selectPricedCart(getState()),
      name: name === parties.buyer?.name ? undefined : name,
      createdAt: dispatch(getCurrentTime()),
    };
    return describeQuotation(quotation, store.timeZone);
  }

  return {canIssue, issueQuotation, phone: parties.buyer?.phone};
}
