import {usePurchaseReturnForm} from '@counterfoil/client/features/purchases';
import type {PurchaseDetail} from '@counterfoil/domain/purchases';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Checkbox,
  DateField,
  DecimalField,
  FormDialog,
  KeyValueList,
  SelectField,
  TextField,
  TwoLineCell,
  useToast,
} from '../../ui';
import {CountQuestionBanner} from './CountQuestionBanner';

interface PurchaseReturnDialogProps {
  purchase: PurchaseDetail;
  onClose: () => void;
}

export function PurchaseReturnDialog({
  purchase,
  onClose,
}: PurchaseReturnDialogProps): ReactElement {
  const {t} = useTranslation(['purchases', 'common']);
  const showToast = useToast();
  const form = usePurchaseReturnForm(purchase, () => {
    showToast(t('return.saved'));
    onClose();
  });
  const {control} = form;

  return (
    <FormDialog
      title={t('return.title')}
      description={purchase.supplier}
      submitLabel={t('return.save')}
      formState={form}
      errorMessage={form.errorMessage}
      onSubmit={form.submit}
      onClose={onClose}>
      {form.lines.map((line, index) => (
        <div
          key={line.id}
          role="group"
          aria-label={line.name}
          className="grid grid-cols-[1fr_8rem] items-start gap-x-3 gap-y-1">
          <TwoLineCell
            isWrapped
            primary={line.name}
            secondary={
              <span className="whitespace-normal">{line.description}</span>
            }
          />
          <DecimalField
            isLabelHidden
            control={control}
            name={`rows.${index}.qty`}
            label={t('return.qty')}
            placeholder={`0 ${line.unit}`}
          />
          <div className="col-span-full flex flex-wrap gap-x-5 gap-y-1 empty:hidden">
            {line.serialOptions.map(({serialNumber, isSelected, toggle}) => (
              <Checkbox
                key={serialNumber}
                label={serialNumber}
                checked={isSelected}
                onChange={toggle}
              />
            ))}
          </div>
        </div>
      ))}
      <Button size="small" onClick={form.selectEverything} className="self-end">
        {t('return.everything')}
      </Button>
      <div className="grid gap-4 border-t pt-4 sm:grid-cols-3">
        <DateField
          control={control}
          name="date"
          label={t('common:fields.date')}
        />
        <TextField
          isOptional
          control={control}
          name="invoiceNo"
          label={t('return.invoiceNo')}
        />
        <SelectField
          control={control}
          name="paymentMode"
          label={t('return.paymentMode')}
          options={form.paymentModeOptions}
        />
      </div>
      {form.countQuestion && <CountQuestionBanner {...form.countQuestion} />}
      <KeyValueList rows={form.totals} />
    </FormDialog>
  );
}
