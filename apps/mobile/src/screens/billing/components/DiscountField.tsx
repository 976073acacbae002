import {useDiscountField} from '@counterfoil/client/features/cart';
import type {ReactElement} from 'react';
import {Chip, DecimalField} from '../../../components';

export function DiscountField({
  autoFocus,
}: {
  autoFocus?: boolean;
}): ReactElement {
  const {valueField, kindField} = useDiscountField();
  return (
    <DecimalField
      {...valueField}
      autoFocus={autoFocus}
      trailing={kindField.options.map(({value, label}) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === kindField.value}
          onPress={() => kindField.onChange(value)}
        />
      ))}
    />
  );
}
