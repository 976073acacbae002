import {useOrderForm, type OrderKind} from '@counterfoil/client/features/cart';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormSheet, TextField} from '../../../components';
import {useBillActions} from '../useBillActions';

interface OrderSheetProps {
  kind: OrderKind;
  onClose: () => void;
}

export function OrderSheet({kind, onClose}: OrderSheetProps): ReactElement {
  const {t} = useTranslation('orders');
  const orderForm = useOrderForm(kind, useBillActions(), onClose);
  return (
    <FormSheet
      title={t(`${kind}.title`)}
      form={orderForm}
      submitLabel={t(`${kind}.submit`)}
      onClose={onClose}>
      <TextField
        autoFocus
        control={orderForm.control}
        name="name"
        label={t(`${kind}.nameLabel`)}
        optional={kind !== 'table'}
        onSubmitEditing={orderForm.submit}
      />
    </FormSheet>
  );
}
