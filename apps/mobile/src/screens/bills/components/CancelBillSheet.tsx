import {useCancelBillForm} from '@counterfoil/client/features/bills';
import type {BillDetail} from '@counterfoil/domain/bills';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  BottomSheet,
  Button,
  Chip,
  ErrorBanner,
  Row,
  TextField,
  useToast,
} from '../../../components';

interface CancelBillSheetProps {
  bill: BillDetail;
  onClose: () => void;
}

export function CancelBillSheet({
  bill,
  onClose,
}: CancelBillSheetProps): ReactElement {
  const {t} = useTranslation('bills');
  const showToast = useToast();
  const {control, isDirty, isSubmitting, errorMessage, commonReasons, submit} =
    useCancelBillForm(bill, () => {
      onClose();
      showToast(t('cancel.done', {billNo: bill.billNo}));
    });

  return (
    <BottomSheet
      title={t('cancel.title', {billNo: bill.billNo})}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={t('cancel.confirm')}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }>
      <AppText color="secondaryText">{t('cancel.message')}</AppText>
      <TextField
        control={control}
        name="cancelReason"
        label={t('fields.cancelReason')}
      />
      <Row gap="xs" wrap>
        {commonReasons.map(({label, fillReason}) => (
          <Chip key={label} label={label} onPress={fillReason} />
        ))}
      </Row>
      <ErrorBanner error={errorMessage} />
    </BottomSheet>
  );
}
