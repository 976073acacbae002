import {useFormatters} from '@counterfoil/client/features/formatting';
import {
  useDraftLine,
  usePurchaseEntry,
  useSerialNumberInput,
} from '@counterfoil/client/features/purchases';
import type {DraftLine} from '@counterfoil/domain/purchases';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  DateInput,
  FieldRow,
  IconButton,
  KeyValueRow,
  LabeledInput,
  Screen,
  Select,
  useDiscardGuard,
} from '../../components';
import {useAppNavigation, type ScreenProps} from '../../navigation';
import {SerialNumberFields} from './components/SerialNumberFields';

function LineEditor({line}: {line: DraftLine}): ReactElement {
  const {t} = useTranslation(['items', 'common']);
  const {currencySymbol} = useFormatters();
  const navigation = useAppNavigation();
  const editor = useDraftLine(line);
  const serialInput = useSerialNumberInput(line.id);
  const disableGuard = useDiscardGuard(serialInput.text !== '');
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const {changeLine, total, unitOptions} = editor;
  const errors = areErrorsVisible ? editor.errors : {};

  function closeIfValid(): void {
    setAreErrorsVisible(true);
    if (serialInput.submitText() && total) {
      disableGuard();
      navigation.goBack();
    }
  }

  function removeLine(): void {
    disableGuard();
    navigation.goBack();
    editor.removeLine();
  }

  return (
    <Screen
      title={editor.name}
      actions={
        <IconButton
          icon="trash-outline"
          label={t('common:actions.remove')}
          onPress={removeLine}
        />
      }
      footer={
        <>
          {total ? (
            <KeyValueRow
              isTotal
              label={t('common:fields.amount')}
              value={total}
            />
          ) : null}
          <Button label={t('common:actions.done')} onPress={closeIfValid} />
        </>
      }>
      <FieldRow>
        <LabeledInput
          flex
          autoFocus
          selectTextOnFocus
          inputMode="decimal"
          label={t('common:fields.qty')}
          suffix={editor.unit}
          value={line.qty}
          error={errors.qty}
          onChangeText={qty => changeLine({qty})}
        />
        <LabeledInput
          flex
          selectTextOnFocus
          inputMode="decimal"
          label={editor.costLabel}
          hint={editor.costHint}
          prefix={currencySymbol}
          value={line.cost}
          error={errors.cost}
          onChangeText={cost => changeLine({cost})}
        />
      </FieldRow>
      <FieldRow>
        {unitOptions.length > 1 && (
          <Select
            flex
            label={t('fields.unit')}
            options={unitOptions}
            value={line.pack?.size ?? ''}
            onChange={editor.setPackSize}
          />
        )}
        <Select
          flex
          label={t('common:fields.tax')}
          options={editor.taxOptions}
          value={line.taxPercent}
          onChange={taxPercent => changeLine({taxPercent: taxPercent ?? '0'})}
        />
      </FieldRow>
      {editor.hasBatch && (
        <>
          <LabeledInput
            label={t('fields.batchNo')}
            placeholder={t('common:fields.optional')}
            autoCapitalize="characters"
            autoCorrect={false}
            value={line.batchNo}
            error={errors.batchNo}
            onChangeText={batchNo => changeLine({batchNo})}
          />
          <DateInput
            label={t('fields.expiryDate')}
            value={line.expiryDate}
            error={errors.expiryDate}
            onChange={expiryDate => changeLine({expiryDate})}
            onClear={() => changeLine({expiryDate: ''})}
          />
        </>
      )}
      {editor.hasSerialNumbers && (
        <SerialNumberFields line={line} editor={editor} input={serialInput} />
      )}
    </Screen>
  );
}

export function PurchaseLineScreen({
  route,
}: ScreenProps<'PurchaseLine'>): ReactElement | undefined {
  const line = usePurchaseEntry().lines.find(
    ({id}) => id === route.params.lineId,
  );
  return line && <LineEditor line={line} />;
}
