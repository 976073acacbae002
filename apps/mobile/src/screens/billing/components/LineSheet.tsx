import {lineRemoved, useLineForm} from '@counterfoil/client/features/cart';
import {useFormatters} from '@counterfoil/client/features/formatting';
import {useAppDispatch} from '@counterfoil/client/store';
import {
  countMissingSerialNumbers,
  isMeasuredUnit,
  type PricedLine,
} from '@counterfoil/domain/cart';
import {useState, type ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  BottomSheet,
  Button,
  DecimalField,
  FieldRow,
  IconButton,
  Row,
  SelectField,
  TextField,
} from '../../../components';
import {useOpenForResult} from '../../../navigation';
import {DiscountField} from './DiscountField';

interface LineSheetProps {
  line: PricedLine;
  onClose: () => void;
}

export function LineSheet({
  line,
  onClose,
}: LineSheetProps): ReactElement | null {
  const {t} = useTranslation(['billing', 'common']);
  const {currencySymbol} = useFormatters();
  const dispatch = useAppDispatch();
  const openForResult = useOpenForResult();
  const [isScanning, setIsScanning] = useState(false);
  const {
    form,
    control,
    isDirty,
    submit,
    unitOptions,
    canSellByAmount,
    unit,
    listPrice,
    mrpHint,
    appendSerialNumber,
  } = useLineForm(line, onClose);

  function removeLine(): void {
    onClose();
    dispatch(lineRemoved(line.id));
  }

  async function scanSerialNumber(): Promise<void> {
    setIsScanning(true);
    const code = await openForResult('ScanCode');
    if (code) {
      appendSerialNumber(code.value);
    }
    setIsScanning(false);
  }

  // The sheet is a modal, which would cover the scanner. The form keeps its values meanwhile.
  if (isScanning) {
    return null;
  }

  return (
    <BottomSheet
      title={line.name}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <Row gap="sm">
          <Button
            flex
            variant="danger"
            icon="trash-outline"
            label={t('common:actions.remove')}
            onPress={removeLine}
          />
          <Button flex label={t('common:actions.save')} onPress={submit} />
        </Row>
      }>
      {line.requiredSerialCount > 0 && (
        <TextField
          control={control}
          name="serialNumbers"
          autoFocus={!isDirty && countMissingSerialNumbers(line) > 0}
          label={t('line.serialNumbers')}
          hint={t('line.serialNumbersHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          trailing={
            <IconButton
              variant="plain"
              icon="barcode-outline"
              color="accentText"
              label={t('line.scanSerialNumber')}
              onPress={scanSerialNumber}
            />
          }
        />
      )}
      <FieldRow>
        <DecimalField
          flex
          control={control}
          name="qty"
          label={t('common:fields.qty')}
          suffix={unit}
          autoFocus={isMeasuredUnit(line.unit)}
          onSubmitEditing={submit}
        />
        {canSellByAmount && (
          <DecimalField
            flex
            control={control}
            name="amount"
            label={t('line.amount')}
            prefix={currencySymbol}
            onSubmitEditing={submit}
          />
        )}
      </FieldRow>
      {unitOptions.length > 0 && (
        <SelectField
          control={control}
          name="packIndex"
          label={t('line.unit')}
          options={unitOptions}
        />
      )}
      <DecimalField
        control={control}
        name="priceOverride"
        label={t('common:fields.price')}
        prefix={currencySymbol}
        placeholder={listPrice}
        hint={mrpHint}
      />
      <FormProvider {...form}>
        <DiscountField />
      </FormProvider>
    </BottomSheet>
  );
}
