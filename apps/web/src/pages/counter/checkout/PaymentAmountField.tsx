import type {PaymentField} from '@counterfoil/client/features/cart';
import {useFormatters} from '@counterfoil/client/features/formatting';
import type {ReactElement} from 'react';
import {Button, Field} from '../../../ui';

interface PaymentAmountFieldProps {
  field: PaymentField;
  autoFocus: boolean;
}

export function PaymentAmountField({
  field,
  autoFocus,
}: PaymentAmountFieldProps): ReactElement {
  const {formatMoney} = useFormatters();
  return (
    <Field
      label={field.label}
      errorMessage={field.error}
      className="only:col-span-full"
      accessory={field.suggestions.map(amount => (
        <Button
          key={amount}
          size="small"
          tabIndex={-1}
          // Keeps the focus in the input, where Enter completes the bill.
          onMouseDown={event => event.preventDefault()}
          onClick={() => field.setText(amount)}>
          {formatMoney(amount)}
        </Button>
      ))}>
      {attributes => (
        <input
          {...attributes}
          autoFocus={autoFocus}
          autoComplete="off"
          inputMode="decimal"
          placeholder={field.placeholder}
          value={field.text}
          onFocus={event => event.target.select()}
          onChange={event => field.setText(event.target.value)}
          className="control min-h-12 text-lg font-bold tabular-nums"
        />
      )}
    </Field>
  );
}
