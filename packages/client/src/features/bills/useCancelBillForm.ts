import {
  cancellationSchema,
  type BillDetail,
  type Cancellation,
} from '@counterfoil/domain/bills';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../store';
import {useSubmitForm, type SubmitForm} from '../forms';
import {cancelBill} from '../outbox';

const COMMON_REASONS = ['duplicate', 'mistake', 'customerLeft'] as const;

export interface CancelBillForm extends SubmitForm<Cancellation> {
  /** fillReason copies label into the reason field. */
  commonReasons: {label: string; fillReason: () => void}[];
}

/** Calls onCancelled once the cancellation is stored on the device. It needs no connection. */
export function useCancelBillForm(
  {creditNotes, ...bill}: BillDetail,
  onCancelled: () => void,
): CancelBillForm {
  const {t} = useTranslation('bills');
  const dispatch = useAppDispatch();
  const submitForm = useSubmitForm<Cancellation>({
    schema: cancellationSchema,
    defaultValues: {cancelReason: ''},
    async onSubmit({cancelReason}) {
      await dispatch(cancelBill(bill, cancelReason));
      onCancelled();
    },
  });
  return {
    ...submitForm,
    commonReasons: COMMON_REASONS.map(reason => {
      const label = t(`cancel.reasons.${reason}`);
      return {
        label,
        fillReason: () =>
          submitForm.form.setValue('cancelReason', label, {
            shouldValidate: true,
          }),
      };
    }),
  };
}
