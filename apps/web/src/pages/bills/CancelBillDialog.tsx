import {useCancelBillForm} from '@counterfoil/client/features/bills';
import type {BillDetail} from '@counterfoil/domain/bills';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, FormDialog, TextField, useToast} from '../../ui';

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
  const {form, errorMessage, commonReasons, submit} = useCancelBillForm(
    bill,
    () => {
      onClose();
      showToast(t('cancel.done', {billNo: bill.billNo}));
    },
  );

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
        control={form.control}
        name="cancelReason"
        label={t('fields.cancelReason')}
      />
      <div className="flex flex-wrap gap-2">
        {commonReasons.map(({label, fillReason}) => (
          <Button key={label} size="small" onClick={fillReason}>
            {label}
          </Button>
        ))}
      </div>
    </FormDialog>
  );
}
