import {useOrderForm, type OrderKind} from '@counterfoil/client/features/cart';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormDialog, TextField} from '../../../ui';
import {useCounterActions} from './useCounterActions';

interface OrderDialogProps {
  kind: OrderKind;
  onClose: () => void;
}

export function OrderDialog({kind, onClose}: OrderDialogProps): ReactElement {
  const {t} = useTranslation('orders');
  const orderForm = useOrderForm(kind, useCounterActions(), onClose);
  return (
    <FormDialog
      size="small"
      title={t(`${kind}.title`)}
      formState={orderForm}
      submitLabel={t(`${kind}.submit`)}
      onSubmit={orderForm.submit}
      onClose={onClose}>
      <TextField
        control={orderForm.control}
        name="name"
        label={t(`${kind}.nameLabel`)}
        isOptional={kind !== 'table'}
      />
    </FormDialog>
  );
}
