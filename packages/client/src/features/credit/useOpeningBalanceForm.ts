import {
  addDecimals,
  negateDecimal,
  type Decimal,
} from '@counterfoil/domain/money';
import type {Customer} from '@counterfoil/domain/schemas';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {useAppDispatch, useCreateId} from '../../store';
import {listLabeledValues, type LabeledValue} from '../formatting';
import {useSubmitForm, type SubmitForm} from '../forms';
import {addCustomerEntry} from '../outbox';
import type {SelectOption} from '../settings';
import {useFormatBalance} from './useDescribeCustomerBalance';
import {paymentFormSchema} from './usePaymentForm';

const DIRECTIONS = ['increase', 'decrease'] as const;

const openingFormSchema = paymentFormSchema
  .omit({paymentMode: true})
  .extend({direction: z.enum(DIRECTIONS)});
type OpeningFormValues = z.infer<typeof openingFormSchema>;

interface OpeningBalanceForm extends SubmitForm<OpeningFormValues> {
  directionOptions: SelectOption[];
  /** The balance before and, once the form is valid, after the change. */
  balances: LabeledValue[];
}

function getSignedAmount({direction, amount}: OpeningFormValues): Decimal {
  return direction === 'increase' ? amount : negateDecimal(amount);
}

/** Adds an opening entry. Entries are never edited, so a correction is a further entry. */
export function useOpeningBalanceForm(
  {id: customerId, balance}: Customer,
  onSaved: () => void,
): OpeningBalanceForm {
  const {t} = useTranslation('credit');
  const dispatch = useAppDispatch();
  const formatBalance = useFormatBalance();
  const [id] = useState(useCreateId());
  const submitForm = useSubmitForm<OpeningFormValues>({
    schema: openingFormSchema,
    defaultValues: {direction: 'increase', amount: '', note: ''},
    async onSubmit(values) {
      await dispatch(
        addCustomerEntry({
          id,
          customerId,
          kind: 'opening',
          amount: getSignedAmount(values),
          note: values.note,
        }),
      );
      onSaved();
    },
  });
  const values = openingFormSchema.safeParse(submitForm.form.watch()).data;
  return {
    ...submitForm,
    directionOptions: DIRECTIONS.map(value => ({
      value,
      label: t(`opening.directions.${value}`),
    })),
    balances: listLabeledValues([
      {label: t('balance.current'), value: formatBalance(balance)},
      {
        label: t('opening.balanceAfter'),
        value:
          values &&
          formatBalance(addDecimals(balance, getSignedAmount(values))),
      },
    ]),
  };
}
