import {useOrderForm, type OrderKind} from '@counterfoil/client/features/cart';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet, Button, TextField} from '../../../components';
import {useBillActions} from '../useBillActions';

interface OrderSheetProps {
  kind: OrderKind;
  onClose: () => void;
}

export function OrderSheet({kind, onClose}: OrderSheetProps): ReactElement {
  const {t} = useTranslation('orders');
  const {control, isDirty, submit} = useOrderForm(
    kind,
    useBillActions(),
    onClose,
  );
  return (
    <BottomSheet
      title={t(`${kind}.title`)}
      isDirty={isDirty}
      onClose={onClose}
      footer={<Button label={t(`${kind}.submit`)} onPress={submit} />}>
      <TextField
        autoFocus
        control={control}
        name="name"
        label={t(`${kind}.nameLabel`)}
        optional={kind !== 'table'}
        onSubmitEditing={submit}
      />
    </BottomSheet>
  );
}
