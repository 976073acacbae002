import {isPositive} from '@counterfoil/domain/money';
import {
  needsSupplierGstin,
  purchaseInputSchema,
  type Purchase,
} from '@counterfoil/domain/purchases';
import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../store';
import {syncNow} from '../../sync';
import {useCurrentStore} from '../catalog';
import {useFormatters, type LabeledValue} from '../formatting';
import {useSubmitForm, type SubmitForm} from '../forms';
import {useFormErrorMessage} from '../items';
import type {Confirm} from '../prompts';
import {useToday} from '../session';
import type {SelectOption} from '../settings';
import {
  usePastDateSchema,
  useSettlementOptions,
  useSupplierList,
  useSupplierTaxIdField,
} from '../suppliers';
import {
  draftCleared,
  draftHeaderChanged,
  selectPurchaseDraft,
  type PurchaseHeader,
} from './draftSlice';
import {parseDraftLine, selectDraftTotals} from './draftTotals';
import {purchasesApi} from './purchasesApi';
import {useCountQuestion, type CountQuestion} from './useCountQuestion';
import {useListTotals} from './useListTotals';

const headerSchema = purchaseInputSchema.omit({
  id: true,
  kind: true,
  lines: true,
});

export interface PurchaseForm extends SubmitForm<PurchaseHeader> {
  supplierNames: string[];
  taxIdLabel: string;
  /** The chosen supplier's tax ID, which applies while the field is blank. */
  storedTaxId: string | undefined;
  /** Set when the supplier already has a purchase with this invoice number. */
  duplicateWarning: string | null;
  /** Set when the tax gives no input credit for lack of a GSTIN. */
  gstinWarning: string | null;
  countQuestion: CountQuestion | null;
  paymentModeOptions: SelectOption[];
  totals: LabeledValue[];
  /** True after an attempt to save invalid lines. */
  areLineErrorsVisible: boolean;
  discardDraft(confirm: Confirm): Promise<void>;
}

function useEarlierPurchase(
  supplierKey: string,
  invoiceNo: string,
): Purchase | undefined {
  const invoiceKey = invoiceNo.trim().toLowerCase();
  const {currentData} = purchasesApi.useListPurchasesInfiniteQuery(
    supplierKey && invoiceKey
      ? {kind: 'purchase', search: `${supplierKey} ${invoiceKey}`}
      : skipToken,
  );
  return currentData?.pages[0]?.rows.find(
    row =>
      row.supplier.toLowerCase() === supplierKey &&
      row.invoiceNo.toLowerCase() === invoiceKey,
  );
}

export function usePurchaseForm(
  onSaved: (purchaseId: string) => void,
): PurchaseForm {
  const {t} = useTranslation(['purchases', 'common']);
  const dispatch = useAppDispatch();
  const {formatDate} = useFormatters();
  const listTotals = useListTotals();
  const taxIdField = useSupplierTaxIdField();
  const {rows: suppliers = []} = useSupplierList();
  const [createPurchase] = purchasesApi.useCreatePurchaseMutation();
  const [areLineErrorsVisible, setAreLineErrorsVisible] = useState(false);
  const draft = useAppSelector(selectPurchaseDraft);
  const lines = draft.lines.flatMap(line => parseDraftLine(line) ?? []);
  const areLinesValid = lines.length > 0 && lines.length === draft.lines.length;
  const blankHeader: PurchaseHeader = {
    supplier: '',
    supplierTaxId: '',
    invoiceNo: '',
    date: useToday(),
    paymentMode: 'credit',
    costIncludesTax: false,
    isTotalRounded: false,
  };

  const submitForm = useSubmitForm<PurchaseHeader>({
    schema: headerSchema.extend({
      supplierTaxId: taxIdField.schema,
      date: usePastDateSchema(),
    }),
    defaultValues: {...blankHeader, ...draft.header},
    async onSubmit(header) {
      if (!draft.id || !areLinesValid) {
        return;
      }
      // An item that was created for this purchase must reach the server first.
      await dispatch(syncNow());
      await createPurchase({
        ...header,
        id: draft.id,
        kind: 'purchase',
        lines,
      }).unwrap();
      onSaved(draft.id);
      dispatch(draftCleared());
    },
  });
  const {form} = submitForm;

  useEffect(() => {
    // A reset reports no field name, and must not restore a draft that was just cleared.
    const {unsubscribe} = form.watch((_values, {name}) => {
      if (name) {
        dispatch(draftHeaderChanged(form.getValues()));
      }
    });
    return unsubscribe;
  }, [dispatch, form]);

  const supplierKey = form.watch('supplier').trim().toLowerCase();
  const earlierPurchase = useEarlierPurchase(
    supplierKey,
    form.watch('invoiceNo'),
  );
  const storedTaxId =
    suppliers.find(({name}) => name.toLowerCase() === supplierKey)?.taxId ??
    undefined;
  const totals = useAppSelector(selectDraftTotals);
  const isGstinMissing =
    needsSupplierGstin(useCurrentStore()) &&
    !(form.watch('supplierTaxId') || storedTaxId);
  const headerMessage = useFormErrorMessage(submitForm);
  const linesMessage = t(
    draft.lines.length === 0 ? 'form.noLines' : 'form.invalidLines',
  );

  return {
    ...submitForm,
    errorMessage:
      areLineErrorsVisible && !areLinesValid ? linesMessage : headerMessage,
    duplicateWarning:
      earlierPurchase && earlierPurchase.id !== draft.id
        ? t('form.knownInvoice', {date: formatDate(earlierPurchase.date)})
        : null,
    supplierNames: suppliers.map(supplier => supplier.name),
    taxIdLabel: taxIdField.label,
    storedTaxId,
    gstinWarning:
      supplierKey && isGstinMissing && isPositive(totals.taxTotal)
        ? t('form.noGstin')
        : null,
    countQuestion: useCountQuestion(form.watch(), draft.lines, isBeforeCount =>
      form.setValue('isBeforeCount', isBeforeCount),
    ),
    paymentModeOptions: [
      {value: 'credit', label: t('paymentModes.credit')},
      ...useSettlementOptions(),
    ],
    totals: listTotals(totals),
    areLineErrorsVisible,
    submit() {
      setAreLineErrorsVisible(!areLinesValid);
      return submitForm.submit();
    },
    async discardDraft(confirm) {
      if (
        await confirm({
          title: t('form.discardTitle'),
          message: t('common:discard.message'),
          confirmLabel: t('common:discard.confirm'),
        })
      ) {
        form.reset(blankHeader);
        setAreLineErrorsVisible(false);
        dispatch(draftCleared());
      }
    },
  };
}
