import {addDaysToDate, getLocalDate} from '@counterfoil/domain/dates';
import {createDocumentRecorder} from './months/createDocumentRecorder';

/** Records a store's credit sales, returns and payments. Each takes its age in days, counted back from now. */
export async function createCreditAccounts(shop, now = new Date()) {
  const recorder = createDocumentRecorder(shop);
  // At ₹1 a unit, qty is the amount.
  const item = await recorder.addItem({name: 'Toffee', price: '1'});
  const getDate = (ageInDays: number) =>
    addDaysToDate(getLocalDate(now, shop.store.timeZone), -ageInDays);

  return {
    getDate,
    cancelSale: recorder.cancelSale,
    addSale: (ageInDays, customer, qty, overrides = {}) =>
      recorder.addSale(getDate(ageInDays), [{item, qty}], {
        customer,
        paymentMode: 'credit',
        ...overrides,
      }),
    addReturn: (ageInDays, sale, qty, overrides = {}) =>
      recorder.addCreditNote(getDate(ageInDays), sale, {qty, ...overrides}),
    addOpening: (ageInDays, customer, amount) =>
      recorder.addCustomerEntry(getDate(ageInDays), customer, {
        kind: 'opening',
        amount,
      }),
    addPayment: (ageInDays, customer, amount, overrides = {}) =>
      recorder.addCustomerEntry(getDate(ageInDays), customer, {
        kind: 'payment',
        paymentMode: 'cash',
        amount,
        ...overrides,
      }),
    addRefund: (ageInDays, customer, amount) =>
      recorder.addCustomerEntry(getDate(ageInDays), customer, {
        kind: 'refund',
        paymentMode: 'cash',
        amount,
      }),
    mergeCustomer: (source, target) =>
      shop.owner.post(`/customers/${source.id}/merge`, {
        intoCustomerId: target.id,
      }),
  };
}
