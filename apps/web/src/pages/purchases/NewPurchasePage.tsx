import {
  usePurchaseEntry,
  usePurchaseForm,
} from '@counterfoil/client/features/purchases';
import type {ScanResult} from '@counterfoil/client/features/scanner';
import {selectIsWriter, useAppSelector} from '@counterfoil/client/store';
import type {ScannedCode} from '@counterfoil/domain/barcodes';
import type {Item} from '@counterfoil/domain/schemas';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoTrashOutline} from 'react-icons/io5';
import {useBeforeUnload, useNavigate} from 'react-router';
import {
  Banner,
  Button,
  Card,
  DateField,
  Form,
  KeyValueList,
  Page,
  SelectField,
  SwitchField,
  TextField,
  useConfirm,
  useToast,
} from '../../ui';
import {ItemEntryBar} from '../items/ItemEntryBar';
import {SuggestionField} from '../items/SuggestionField';
import {CountQuestionBanner} from './CountQuestionBanner';
import {DraftLineFields} from './DraftLineFields';

export function NewPurchasePage(): ReactElement {
  const {t} = useTranslation(['purchases', 'items', 'common']);
  const navigate = useNavigate();
  const confirm = useConfirm();
  const showToast = useToast();
  const isWriter = useAppSelector(selectIsWriter);
  const [pickedLineId, setPickedLineId] = useState<string | null>(null);
  const [scannedLineId, setScannedLineId] = useState<string | null>(null);
  const {lines, summary, addItem, scanCode} = usePurchaseEntry();
  const form = usePurchaseForm(purchaseId => {
    showToast(t('form.saved'));
    navigate(`/purchases/${purchaseId}`, {replace: true});
  });
  const {control} = form;
  const hasLines = lines.length > 0;

  useBeforeUnload(event => {
    // Only the writer tab stores the draft.
    if (hasLines && !isWriter) {
      event.preventDefault();
    }
  });

  function addLine(item: Item): void {
    const result = addItem(item);
    if (result.status === 'accepted') {
      setPickedLineId(result.lineId);
    } else {
      showToast(result.message, {tone: 'warning'});
    }
  }

  function scanLine(code: ScannedCode): ScanResult {
    const result = scanCode(code);
    setScannedLineId('lineId' in result ? result.lineId : null);
    return result;
  }

  return (
    <Page
      title={t('new')}
      backTo="/purchases"
      actions={
        hasLines && (
          <Button
            icon={IoTrashOutline}
            onClick={() => form.discardDraft(confirm)}>
            {t('form.discard')}
          </Button>
        )
      }>
      <Card className="grid gap-4 sm:grid-cols-2 lg:grid-cols-[3fr_2fr_2fr_2fr]">
        <SuggestionField
          autoFocus
          control={control}
          name="supplier"
          label={t('form.supplier')}
          suggestions={form.supplierNames}
        />
        <TextField
          isOptional
          control={control}
          name="invoiceNo"
          label={t('form.invoiceNo')}
        />
        <DateField
          control={control}
          name="date"
          label={t('common:fields.date')}
        />
        <TextField
          isOptional
          control={control}
          name="supplierTaxId"
          label={form.taxIdLabel}
          placeholder={form.storedTaxId}
        />
      </Card>
      {form.duplicateWarning && (
        <Banner tone="warning">{form.duplicateWarning}</Banner>
      )}
      {form.gstinWarning && <Banner tone="warning">{form.gstinWarning}</Banner>}
      {form.countQuestion && <CountQuestionBanner {...form.countQuestion} />}
      <div className="grid items-start gap-4 lg:grid-cols-[1fr_20rem]">
        <Card
          title={hasLines ? summary.label : t('items:title')}
          description={!hasLines && t('form.noLines')}>
          <div className="space-y-4 **:scroll-mb-32">
            {lines.map(line => (
              <DraftLineFields
                key={line.id}
                line={line}
                areErrorsVisible={form.areLineErrorsVisible}
                autoFocus={line.id === pickedLineId}
                isLastScanned={line.id === scannedLineId}
              />
            ))}
            <div className="sticky bottom-0 -mb-3 flex flex-col-reverse gap-2 bg-card py-3">
              <ItemEntryBar onPick={addLine} onScan={scanLine} />
            </div>
          </div>
        </Card>
        <Card className="lg:sticky lg:top-5">
          <Form onSubmit={form.submit}>
            <div>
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
            </div>
            <KeyValueList rows={form.totals} />
            <SelectField
              control={control}
              name="paymentMode"
              label={t('form.paymentMode')}
              options={form.paymentModeOptions}
            />
            {form.errorMessage && (
              <Banner tone="danger">{form.errorMessage}</Banner>
            )}
            <Button
              type="submit"
              variant="primary"
              isLoading={form.isSubmitting}>
              {t('form.save')}
            </Button>
          </Form>
        </Card>
      </div>
    </Page>
  );
}
