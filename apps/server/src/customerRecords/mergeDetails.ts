import {getMinDecimal} from '@counterfoil/domain/money';
import type {Customer, CustomerInput} from '@counterfoil/domain/schemas';
import type {StoreTransaction} from '../database';
import {findLatestConsent, getPhoneKey} from './repository';

type MergedDetails = Omit<CustomerInput, 'id' | 'name' | 'updatedAt'>;

/** Consent belongs to a phone number. For a shared one, the customer's latest answer applies. */
async function mergeConsent(
  {db, storeId, store}: StoreTransaction,
  source: Customer,
  target: Customer,
): Promise<boolean> {
  if (getPhoneKey(source, store) !== getPhoneKey(target, store)) {
    return (target.phone ? target : source).optInOffers;
  }
  return (
    (source.optInOffers || target.optInOffers) &&
    ((await findLatestConsent(db, storeId, [source.id, target.id])) ?? true)
  );
}

/** Returns target's details, with its blank ones filled from source, and the lower credit limit. */
export async function mergeDetails(
  transaction: StoreTransaction,
  source: Customer,
  target: Customer,
): Promise<MergedDetails> {
  // stateCode takes precedence over the state of taxId, so both must come from one customer.
  const {taxId, stateCode} =
    [target, source].find(customer => customer.taxId) ??
    (target.stateCode ? target : source);
  return {
    phone: target.phone || source.phone,
    optInOffers: await mergeConsent(transaction, source, target),
    address: target.address || source.address,
    taxId,
    stateCode,
    creditLimit:
      target.creditLimit && source.creditLimit
        ? getMinDecimal(target.creditLimit, source.creditLimit)
        : (target.creditLimit ?? source.creditLimit),
    priceList: target.priceList ?? source.priceList,
  };
}
