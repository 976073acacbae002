import type {BillDetail} from '@counterfoil/domain/bills';
import {billInputSchema, type BillInput} from '@counterfoil/domain/schemas';
import {useAppDispatch} from '../../store';
import {useSubmitForm, type SubmitForm} from '../forms';
import {cancelBill} from '../outbox';

const cancellationSchema = billInputSchema.pick({cancelReason: true});

/** Calls onCancelled once the cancellation is stored on the device. It needs no connection. */
export function useCancelBillForm(
  {creditNotes, ...bill}: BillDetail,
  onCancelled: () => void,
): SubmitForm<{cancelReason: string}, Pick<BillInput, 'cancelReason'>> {
  const dispatch = useAppDispatch();
  return useSubmitForm({
    schema: cancellationSchema,
    defaultValues: {cancelReason: ''},
    async onSubmit({cancelReason}) {
      await dispatch(cancelBill(bill, cancelReason ?? undefined));
      onCancelled();
    },
  });
}
