import type {Discount} from '@counterfoil/domain/billing';
import {isPositive, toDecimal} from '@counterfoil/domain/money';
import {amountSchema, percentSchema} from '@counterfoil/domain/validation';
import {useController, useFormContext, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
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

interface DiscountField {
  valueField: {
    control: Control<{discount: Discount}>;
    name: 'discount.value';
    label: string;
    hint: string | undefined;
    placeholder: string;
  };
  kindField: {
    options: {value: Discount['kind']; label: string}[];
    value: Discount['kind'];
    onChange(kind: Discount['kind']): void;
  };
}

/** Binds to the `discount` value of the enclosing FormProvider. */
export function useDiscountField(): DiscountField {
  const {t} = useTranslation('billing');
  const {currencySymbol} = useFormatters();
  const maxPercent = useAppSelector(selectMaxDiscountPercent);
  const {control} = useFormContext<{discount: Discount}>();
  const {field: kind} = useController({control, name: 'discount.kind'});
  return {
    valueField: {
      control,
      name: 'discount.value',
      label: t('discount.title'),
      hint:
        maxPercent === null
          ? undefined
          : t('discount.limit', {percent: toDecimal(maxPercent)}),
      placeholder: '0',
    },
    kindField: {
      options: [
        {value: 'percent', label: '%'},
        {value: 'amount', label: currencySymbol},
      ],
      value: kind.value,
      onChange: kind.onChange,
    },
  };
}
