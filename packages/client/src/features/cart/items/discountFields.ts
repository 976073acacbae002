import type {Discount} from '@counterfoil/domain/billing';
import {isPositive, toDecimal} from '@counterfoil/domain/money';
import {amountSchema, percentSchema} from '@counterfoil/domain/validation';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useAppSelector} from '../../../store';
import {useFormatters} from '../../formatting';
import {selectMaxDiscountPercent} from '../state/cartSelectors';

export const BLANK_DISCOUNT: Discount = {kind: 'percent', value: ''};

/** A blank or zero value outputs undefined. */
export const discountSchema = z
  .discriminatedUnion('kind', [
    z.object({kind: z.literal('percent'), value: percentSchema.optional()}),
    z.object({kind: z.literal('amount'), value: amountSchema.optional()}),
  ])
  .transform(({kind, value}): Discount | undefined =>
    value && isPositive(value) ? {kind, value} : undefined,
  );

interface DiscountFieldText {
  kindOptions: {value: Discount['kind']; label: string}[];
  limitHint: string | undefined;
}

export function useDiscountFieldText(): DiscountFieldText {
  const {t} = useTranslation('billing');
  const {currencySymbol} = useFormatters();
  const maxPercent = useAppSelector(selectMaxDiscountPercent);
  return {
    kindOptions: [
      {value: 'percent', label: '%'},
      {value: 'amount', label: currencySymbol.trim()},
    ],
    limitHint:
      maxPercent === null
        ? undefined
        : t('discount.limit', {percent: toDecimal(maxPercent)}),
  };
}
