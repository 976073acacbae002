import {lineRemoved, useLineForm} from '@counterfoil/client/features/cart';
import {useFormatters} from '@counterfoil/client/features/formatting';
import {useAppDispatch} from '@counterfoil/client/store';
import {
  countMissingSerialNumbers,
  isMeasuredUnit,
  type PricedLine,
} from '@counterfoil/domain/cart';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  BottomSheet,
  Button,
  DecimalField,
  Row,
  SelectField,
  TextField,
} from '../../../components';
import {DiscountField} from './DiscountField';

interface LineSheetProps {
  line: PricedLine;
  onClose: () => void;
}

export function LineSheet({line, onClose}: LineSheetProps): ReactElement {
  const {t} = useTranslation(['billing', 'common']);
  const {currencySymbol} = useFormatters();
  const dispatch = useAppDispatch();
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
  } = useLineForm(line, onClose);

  function removeLine(): void {
    onClose();
    dispatch(lineRemoved(line.id));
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
          autoFocus={countMissingSerialNumbers(line) > 0}
          label={t('line.serialNumbers')}
          hint={t('line.serialNumbersHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <Row align="flex-start">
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
      </Row>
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
