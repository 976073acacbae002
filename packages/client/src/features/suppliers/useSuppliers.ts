import {findIndianState} from '@counterfoil/domain/india';
import {
  isNegative,
  isPositive,
  isZero,
  negateDecimal,
  sumMoney,
  type Decimal,
} from '@counterfoil/domain/money';
import type {Supplier, SupplierEntry} from '@counterfoil/domain/suppliers';
import {useTranslation} from 'react-i18next';
import {
  joinDetails,
  listLabeledValues,
  useFormatters,
  type LabeledValue,
  type StatusBadge,
} from '../formatting';
import {usePagedRows, type PagedRows} from '../paging';
import {suppliersApi} from './suppliersApi';
import {useSupplierTaxIdField} from './useSupplierTaxIdField';

interface SupplierList {
  /** Undefined while loading. */
  rows: Supplier[] | undefined;
  /** Undefined when the store owes nothing. Advances do not reduce it. */
  totalDueLabel: string | undefined;
  emptyState: {title: string; message: string};
  error: unknown;
  onRetry(): void;
}

export interface SupplierEntryView extends SupplierEntry {
  title: string;
  details: string;
  purchaseId: string | null;
}

interface SupplierDetail {
  supplier: Supplier | undefined;
  details: LabeledValue[];
  /** Its error and onRetry cover the supplier too. */
  entries: PagedRows<SupplierEntryView>;
}

/** Returns a function that states a balance without its sign, with who owes it. */
export function useDescribeBalance(): (
  balance: Decimal,
) => StatusBadge & {amount: string} {
  const {t} = useTranslation('purchases');
  const {formatMoney} = useFormatters();
  return balance => {
    if (isNegative(balance)) {
      return {
        label: t('suppliers.advance'),
        tone: 'success',
        amount: formatMoney(negateDecimal(balance)),
      };
    }
    const amount = formatMoney(balance);
    return isZero(balance)
      ? {label: t('suppliers.settled'), tone: 'neutral', amount}
      : {label: t('suppliers.due'), tone: 'warning', amount};
  };
}

export function useSupplierList(query = ''): SupplierList {
  const {t} = useTranslation(['purchases', 'common']);
  const {formatMoney} = useFormatters();
  const {data, error, refetch} = suppliersApi.useListSuppliersQuery();
  const text = query.trim().toLowerCase();
  const totalDue = sumMoney(
    data?.rows.map(row => row.balance).filter(isPositive) ?? [],
  );
  return {
    rows: data?.rows.filter(({name, phone, taxId}) =>
      [name, phone, taxId].some(value => value?.toLowerCase().includes(text)),
    ),
    totalDueLabel: isPositive(totalDue)
      ? t('suppliers.totalDue', {amount: formatMoney(totalDue)})
      : undefined,
    emptyState: text
      ? {
          title: t('common:states.noMatches'),
          message: t('common:states.noMatchesHint'),
        }
      : {
          title: t('suppliers.emptyTitle'),
          message: t('suppliers.emptyMessage'),
        },
    error,
    onRetry: () => void refetch(),
  };
}

export function useSupplierDetail(supplierId: string): SupplierDetail {
  const {t} = useTranslation(['purchases', 'common']);
  const {formatDate, formatMoney} = useFormatters();
  const taxIdField = useSupplierTaxIdField();
  const {
    currentData: supplier,
    error,
    refetch,
  } = suppliersApi.useGetSupplierQuery(supplierId);
  const entries = usePagedRows(
    suppliersApi.useListSupplierEntriesInfiniteQuery(supplierId),
  );
  const {
    phone,
    taxId,
    stateCode,
    address,
    openingBalance = '0',
  } = supplier ?? {};
  return {
    supplier,
    details: listLabeledValues([
      {label: t('common:fields.phone'), value: phone},
      {label: taxIdField.label, value: taxId},
      {
        label: t('suppliers.state'),
        value: stateCode && findIndianState(stateCode)?.name,
      },
      {label: t('common:fields.address'), value: address},
      {
        label: t('suppliers.openingBalance'),
        value: !isZero(openingBalance) && formatMoney(openingBalance),
      },
    ]),
    entries: {
      ...entries,
      rows: entries.rows?.map(entry => ({
        ...entry,
        title: t(`kinds.${entry.kind}`),
        details: joinDetails([
          formatDate(entry.date),
          entry.paymentMode && t(`paymentModes.${entry.paymentMode}`),
          entry.reference,
        ]),
        purchaseId: entry.paymentMode ? null : entry.id,
      })),
      error: error ?? entries.error,
      onRetry() {
        void refetch();
        entries.onRetry();
      },
    },
  };
}
