import {
  findIndianState,
  getGstinStateCode,
  INDIAN_STATES,
  isIndianStore,
  isValidGstin,
} from '@counterfoil/domain/india';
import {
  SHOP_TYPES,
  type ShopType,
  type Store,
} from '@counterfoil/domain/schemas';
import {describeRule} from '@counterfoil/domain/validation';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';

export interface SelectOption<Value = string> {
  value: Value;
  label: string;
}

/** The options and labels that the store forms share. */
export interface StoreFields {
  /** When false, the state is free text and the GST and UPI fields are hidden. */
  isIndian: boolean;
  taxIdLabel: string;
  currencyOptions: SelectOption[];
  stateOptions: SelectOption[];
  shopTypeOptions: SelectOption<ShopType>[];
}

/** ISO 4217 codes of currencies with two decimal places, which the rounding rules assume. */
const CURRENCIES =
  'INR AED AUD BDT BRL BTN CAD CHF EGP EUR GBP GHS IDR KES LKR MUR MVR MXN MYR NGN NPR NZD PHP PKR QAR SAR SGD THB TZS USD ZAR'.split(
    ' ',
  );

function createOptions(values: Iterable<string>): SelectOption[] {
  return Array.from(values, value => ({value, label: value}));
}

export function useStoreFields(currency: string): StoreFields {
  const {t} = useTranslation('settings');
  const isIndian = isIndianStore({currency});
  return {
    isIndian,
    taxIdLabel: t(isIndian ? 'store.gstin' : 'store.taxId'),
    currencyOptions: createOptions(new Set([...CURRENCIES, currency])),
    stateOptions: createOptions(INDIAN_STATES.map(state => state.name).sort()),
    shopTypeOptions: SHOP_TYPES.map(value => ({
      value,
      label: t(`shopTypes.${value}`),
    })),
  };
}

/** Requires an Indian store to have a known state, and its GSTIN to be valid and issued in that state. */
export function addIndianStoreChecks<
  Output extends Pick<Store, 'currency' | 'state' | 'taxId'>,
>(schema: z.ZodType<Output>, t: TFunction<'settings'>): z.ZodType<Output> {
  return schema.superRefine((store, context) => {
    if (!isIndianStore(store)) {
      return;
    }
    const state = findIndianState(store.state);
    if (!state) {
      context.addIssue({
        code: 'custom',
        path: ['state'],
        message: t('store.chooseState'),
      });
    } else if (store.taxId && !isValidGstin(store.taxId)) {
      context.addIssue({
        code: 'custom',
        path: ['taxId'],
        ...describeRule('gstin', 'must be a valid GSTIN'),
      });
    } else if (store.taxId && getGstinStateCode(store.taxId) !== state.code) {
      context.addIssue({
        code: 'custom',
        path: ['taxId'],
        message: t('store.gstinStateMismatch', {
          state: state.name,
          code: state.code,
        }),
      });
    }
  });
}
