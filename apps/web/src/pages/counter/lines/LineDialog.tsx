import {useLineForm} from '@counterfoil/client/features/cart';
import type {PricedLine} from '@counterfoil/domain/cart';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useKeyboardScanner} from '../../../scanner';
import {
  DecimalField,
  FieldGrid,
  FormDialog,
  SelectField,
  TextField,
} from '../../../ui';
import {DiscountField} from './DiscountField';

interface LineDialogProps {
  line: PricedLine;
  onClose: () => void;
}

export function LineDialog({line, onClose}: LineDialogProps): ReactElement {
  const {t} = useTranslation(['billing', 'common']);
  const lineForm = useLineForm(line, onClose);
  const {control, unitOptions} = lineForm;
  const hasSerialNumbers = line.requiredSerialCount > 0;
  useKeyboardScanner(
    ({value}) => lineForm.appendSerialNumber(value),
    hasSerialNumbers,
  );

  return (
    <FormDialog
      title={line.name}
      formState={lineForm}
      onSubmit={lineForm.submit}
      onClose={onClose}>
      {hasSerialNumbers && (
        // Without autoFocus, the dialog selects the text, and typing replaces the numbers in it.
        <TextField
          autoFocus
          control={control}
          name="serialNumbers"
          label={t('line.serialNumbers')}
          hint={t('line.serialNumbersHint')}
        />
      )}
      <div className="grid gap-4 sm:auto-cols-fr sm:grid-flow-col">
        <DecimalField
          control={control}
          name="qty"
          label={`${t('common:fields.qty')} (${lineForm.unit})`}
        />
        {lineForm.canSellByAmount && (
          <DecimalField
            control={control}
            name="amount"
            label={t('line.amount')}
          />
        )}
        {unitOptions.length > 0 && (
          <SelectField
            control={control}
            name="packIndex"
            label={t('line.unit')}
            options={unitOptions}
          />
        )}
      </div>
      <FieldGrid>
        <DecimalField
          control={control}
          name="priceOverride"
          label={t('common:fields.price')}
          placeholder={lineForm.listPrice}
          hint={lineForm.mrpHint}
        />
        <FormProvider {...lineForm.form}>
          <DiscountField />
        </FormProvider>
      </FieldGrid>
    </FormDialog>
  );
}
