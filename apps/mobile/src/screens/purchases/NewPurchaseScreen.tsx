import {
  usePurchaseEntry,
  usePurchaseForm,
} from '@counterfoil/client/features/purchases';
import type {Item} from '@counterfoil/domain/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  DateField,
  FieldRow,
  IconButton,
  KeyValueCard,
  OfflineBanner,
  RowGroup,
  Screen,
  Section,
  SelectField,
  SubmitFooter,
  SwitchField,
  TextField,
  useConfirm,
  useToast,
} from '../../components';
import type {ScreenProps} from '../../navigation';
import {ItemEntryButtons} from '../items/components/ItemEntryButtons';
import {SuggestionField} from '../items/components/SuggestionField';
import {CountQuestionBanner} from './components/CountQuestionBanner';
import {DraftLineRow} from './components/DraftLineRow';

export function NewPurchaseScreen({
  navigation,
}: ScreenProps<'NewPurchase'>): ReactElement {
  const {t} = useTranslation(['purchases', 'items', 'common']);
  const confirm = useConfirm();
  const showToast = useToast();
  const {lines, summary, addItem} = usePurchaseEntry();
  const form = usePurchaseForm(purchaseId => {
    showToast(t('form.saved'));
    navigation.replace('PurchaseDetail', {purchaseId});
  });
  const {control} = form;
  const hasLines = lines.length > 0;

  function addLine(item: Item): void {
    const result = addItem(item);
    if (result.status === 'accepted') {
      navigation.navigate('PurchaseLine', {lineId: result.lineId});
    } else {
      showToast(result.message, 'warning');
    }
  }

  return (
    <Screen
      title={t('new')}
      subtitle={hasLines ? `${summary.value} · ${summary.label}` : undefined}
      actions={
        hasLines && (
          <IconButton
            icon="trash-outline"
            label={t('form.discard')}
            onPress={() => form.discardDraft(confirm)}
          />
        )
      }
      footer={<SubmitFooter form={form} submitLabel={t('form.save')} />}>
      <OfflineBanner message={t('form.offline')} />
      <SuggestionField
        control={control}
        name="supplier"
        label={t('form.supplier')}
        suggestions={form.supplierNames}
      />
      <FieldRow>
        <TextField
          flex
          optional
          control={control}
          name="invoiceNo"
          label={t('form.invoiceNo')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <DateField
          flex
          control={control}
          name="date"
          label={t('common:fields.date')}
        />
      </FieldRow>
      {form.duplicateWarning && (
        <Banner tone="warning" message={form.duplicateWarning} />
      )}
      {form.countQuestion && <CountQuestionBanner {...form.countQuestion} />}
      <Section title={t('items:title')}>
        {hasLines && (
          <RowGroup>
            {lines.map(line => (
              <DraftLineRow key={line.id} line={line} />
            ))}
          </RowGroup>
        )}
        <ItemEntryButtons
          onPick={addLine}
          onScan={() => navigation.navigate('PurchaseScanner')}
        />
      </Section>
      <RowGroup>
        <SwitchField
          control={control}
          name="costIncludesTax"
          label={t('form.costIncludesTax')}
        />
        <SwitchField
          control={control}
          name="isTotalRounded"
          label={t('form.isTotalRounded')}
        />
      </RowGroup>
      <TextField
        control={control}
        name="supplierTaxId"
        label={form.taxIdLabel}
        placeholder={form.storedTaxId ?? t('common:fields.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {form.gstinWarning && (
        <Banner tone="warning" message={form.gstinWarning} />
      )}
      <SelectField
        control={control}
        name="paymentMode"
        label={t('form.paymentMode')}
        options={form.paymentModeOptions}
      />
      <KeyValueCard rows={form.totals} />
    </Screen>
  );
}
