import {
  createPostings,
  type DocumentKind,
  type DocumentPayment,
  type Posting,
} from '@counterfoil/domain/accounting';
import {getGstComponentNames} from '@counterfoil/domain/billing';
import type {Decimal} from '@counterfoil/domain/money';
import type {Purchase} from '@counterfoil/domain/purchases';
import type {Seller} from '@counterfoil/domain/schemas';
import {SUPPLIER_PAYMENT_MODES} from '@counterfoil/domain/suppliers';

export const AMOUNT_FIELDS = [
  'subtotal',
  'taxTotal',
  'roundOff',
  'total',
  'cashAmount',
  'cardAmount',
  'upiAmount',
  'bankAmount',
  'partyAmount',
] as const;

/** One document, or a sum of documents that agree in kind, stateCode and supply. */
export interface VoucherAmounts extends Record<
  (typeof AMOUNT_FIELDS)[number],
  Decimal
> {
  kind: DocumentKind;
  /** The place of supply of a sale, or the supplier's state. */
  stateCode: string | null;
  /** What the document stored about its tax: the seller of a sale, or the flags of a purchase. */
  supply: Partial<
    Pick<Seller, 'currency' | 'state' | 'taxId'> &
      Pick<Purchase, 'isInterState' | 'hasInputCredit'>
  > | null;
}

function listPayments(voucher: VoucherAmounts): DocumentPayment[] {
  return SUPPLIER_PAYMENT_MODES.map(mode => ({
    mode,
    amount: voucher[`${mode}Amount`],
  })).filter(({amount}) => amount !== '0');
}

export function postVoucher(
  {name, state, currency, taxId, registration}: Seller,
  voucher: VoucherAmounts,
): Posting[] {
  const {kind, stateCode, supply, subtotal, taxTotal, roundOff, total} =
    voucher;
  const store = {name, state, currency, taxId, registration};
  const payments = listPayments(voucher);
  switch (kind) {
    case 'sale':
    case 'cancellation':
    case 'creditNote':
      return createPostings({
        kind,
        subtotal,
        taxTotal,
        roundOff,
        payments: [{mode: 'credit', amount: voucher.partyAmount}, ...payments],
        gstComponentNames: getGstComponentNames({
          seller: {...store, ...supply},
          placeOfSupply: stateCode,
        }),
      });
    case 'purchase':
    case 'purchaseReturn':
      return createPostings({
        kind,
        subtotal,
        taxTotal,
        roundOff,
        total,
        hasInputCredit: supply?.hasInputCredit === true,
        // In an intra-state purchase, the supplier's state was also the store's.
        gstComponentNames: supply?.isInterState
          ? ['IGST']
          : getGstComponentNames({
              seller: {...store, state: stateCode ?? state},
            }),
      });
    default:
      return createPostings({kind, total, payments});
  }
}
