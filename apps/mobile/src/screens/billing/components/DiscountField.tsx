import {useDiscountFieldText} from '@counterfoil/client/features/cart';
import type {Discount} from '@counterfoil/domain/billing';
import type {ReactElement} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chip, DecimalField} from '../../../components';

/** Edits the `discount` value of the enclosing FormProvider. */
export function DiscountField({
  autoFocus,
}: {
  autoFocus?: boolean;
}): ReactElement {
  const {t} = useTranslation('billing');
  const {control} = useFormContext<{discount: Discount}>();
  const {field: kind} = useController({control, name: 'discount.kind'});
  const {kindOptions, limitHint} = useDiscountFieldText();
  return (
    <DecimalField
      control={control}
      name="discount.value"
      label={t('discount.title')}
      hint={limitHint}
      placeholder="0"
      autoFocus={autoFocus}
      trailing={kindOptions.map(({value, label}) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === kind.value}
          onPress={() => kind.onChange(value)}
        />
      ))}
    />
  );
}
