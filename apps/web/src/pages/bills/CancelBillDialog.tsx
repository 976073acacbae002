import {useCancelBillForm} from '@counterfoil/client/features/bills';
import type {BillDetail} from '@counterfoil/domain/bills';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormDialog, TextField, useToast} from '../../ui';

interface CancelBillDialogProps {
  bill: BillDetail;
  onClose: () => void;
}

export function CancelBillDialog({
  bill,
  onClose,
}: CancelBillDialogProps): ReactElement {
  const {t} = useTranslation('bills');
  const showToast = useToast();
  const {form, errorMessage, submit} = useCancelBillForm(bill, () => {
    onClose();
    showToast(t('cancel.done', {billNo: bill.billNo}));
  });

  return (
    <FormDialog
      isDestructive
      title={t('cancel.title', {billNo: bill.billNo})}
      description={t('cancel.message')}
      formState={form.formState}
      submitLabel={t('cancel.confirm')}
      cancelLabel={t('cancel.keep')}
      errorMessage={errorMessage}
      onSubmit={submit}
      onClose={onClose}>
      <TextField
        isOptional
        control={form.control}
        name="cancelReason"
        label={t('fields.cancelReason')}
      />
    </FormDialog>
  );
}
