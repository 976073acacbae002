import {calculateTaxSplit} from '@counterfoil/domain/billing';
import {isPositive, toDecimal} from '@counterfoil/domain/money';
import {
  getReturnableQty,
  type PurchaseDetail,
  type PurchaseDetailLine,
} from '@counterfoil/domain/purchases';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store';
import {useCurrentStore} from '../catalog';
import {
  joinDetails,
  listLabeledValues,
  useFormatters,
  type LabeledValue,
} from '../formatting';
import {useDescribeBatch} from '../items';
import {selectIsOwner} from '../session';
import {useSupplierTaxIdField} from '../suppliers';
import {purchasesApi} from './purchasesApi';
import {useListTotals} from './useListTotals';

export interface PurchaseLineView extends PurchaseDetailLine {
  description: string;
  total: string;
  returnedLabel: string | null;
}

interface PurchaseQuery {
  purchase: PurchaseDetail | undefined;
  error: unknown;
  onRetry(): void;
}

interface PurchaseView {
  details: LabeledValue[];
  lines: PurchaseLineView[];
  totals: LabeledValue[];
}

export function usePurchase(
  purchaseId: string,
): PurchaseQuery & {canPrintLabels: boolean; canReturn: boolean} {
  const {
    currentData: purchase,
    error,
    refetch,
  } = purchasesApi.useGetPurchaseQuery(purchaseId);
  const isOwner = useAppSelector(selectIsOwner);
  const canPrintLabels = isOwner && purchase?.kind === 'purchase';
  return {
    purchase,
    error,
    onRetry: () => void refetch(),
    canPrintLabels,
    canReturn:
      canPrintLabels &&
      purchase.lines.some(line => isPositive(getReturnableQty(line))),
  };
}

export function usePurchaseView(purchase: PurchaseDetail): PurchaseView {
  const {t} = useTranslation(['purchases', 'common']);
  const {formatDate, formatMoney, formatQty} = useFormatters();
  const describeBatch = useDescribeBatch();
  const listTotals = useListTotals();
  const taxIdField = useSupplierTaxIdField();
  const {kind, paymentMode} = purchase;
  const labelGroup = kind === 'return' ? 'return' : 'form';
  const gstComponents = calculateTaxSplit(purchase.lines, {
    seller: useCurrentStore(),
    buyer: null,
    placeOfSupply: purchase.supplierStateCode,
  })
    .flatMap(row => row.components)
    .filter(({percent}) => isPositive(percent));

  return {
    details: listLabeledValues([
      {label: t('common:fields.date'), value: formatDate(purchase.date)},
      {label: t(`${labelGroup}.invoiceNo`), value: purchase.invoiceNo},
      {label: taxIdField.label, value: purchase.supplierTaxId},
      {
        label: t('detail.inputCredit'),
        value:
          purchase.isGstinMissing &&
          isPositive(purchase.taxTotal) &&
          t('detail.noGstin'),
      },
      {
        label: t(`${labelGroup}.paymentMode`),
        value: t(
          kind === 'return' && paymentMode === 'credit'
            ? 'return.credit'
            : `paymentModes.${paymentMode}`,
        ),
      },
    ]),
    lines: purchase.lines.map(line => ({
      ...line,
      description: joinDetails([
        `${formatQty(line.qty, line.unit)} × ${formatMoney(line.cost)}`,
        t('line.taxPercent', {percent: toDecimal(line.taxPercent)}),
        describeBatch(line),
        line.serialNumbers.join(', '),
      ]),
      total: formatMoney(line.lineTotal, {fixed: true}),
      returnedLabel: isPositive(line.returnedQty)
        ? t('detail.returned', {
            qty: formatQty(line.returnedQty, line.stockUnit),
          })
        : null,
    })),
    totals: listTotals(
      purchase,
      gstComponents.map(({name, percent, amount}) => [
        `${name} ${percent}%`,
        amount,
      ]),
    ),
  };
}
