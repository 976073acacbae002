import {
  describeStatement,
  getEntryNumber,
  sumStatement,
  truncateStatement,
  type LedgerEntry,
  type Statement,
} from '@counterfoil/domain/credit';
import type {DateRange} from '@counterfoil/domain/dates';
import type {DocumentContent} from '@counterfoil/domain/receipt';
import type {Customer} from '@counterfoil/domain/schemas';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {RequestArgs} from '../../services';
import {useAppSelector} from '../../store';
import {selectIsOnline} from '../../sync';
import {useCurrentStore} from '../catalog';
import {joinDetails, useFormatters, type LabeledValue} from '../formatting';
import {creditApi} from './creditApi';
import {selectHasUnsyncedRecords, selectLocalLedger} from './localLedger';
import {useFormatBalance} from './useDescribeCustomerBalance';

/** A WhatsApp message travels in a link, whose length is limited. */
const MAX_MESSAGE_ENTRY_COUNT = 25;

export interface StatementOutputs {
  getContent(): DocumentContent;
  getMessageContent(): DocumentContent;
  getFileRequest(format: 'pdf' | 'csv'): RequestArgs;
}

interface StatementView {
  /** Newest first. Undefined while loading. */
  entries: LedgerEntry[] | undefined;
  /** Empty while loading. */
  summary: LabeledValue[];
  /** Why entries may be incomplete, or null. */
  notice: string | null;
  emptyState: {title: string; message?: string};
  /** True when the server cannot be read. entries then holds what is on the device, of any date. */
  isDeviceOnly: boolean;
  /** Defined when a failed request can be repeated. */
  retry: (() => void) | undefined;
  /** Null without the server's statement. */
  outputs: StatementOutputs | null;
}

export function useDescribeEntry(): (entry: LedgerEntry) => {
  title: string;
  details: string;
} {
  const {t} = useTranslation(['credit', 'common']);
  const {formatDate} = useFormatters();
  return entry => ({
    title: joinDetails([
      t(`kinds.${entry.kind}`),
      entry.paymentMode && t(`common:paymentModes.${entry.paymentMode}`),
    ]),
    details: joinDetails([
      formatDate(entry.date),
      getEntryNumber(entry),
      entry.note,
    ]),
  });
}

function useSummary(statement: Statement | undefined): LabeledValue[] {
  const {t} = useTranslation('credit');
  const {formatMoney} = useFormatters();
  const formatBalance = useFormatBalance();
  if (!statement) {
    return [];
  }
  const {debit, credit} = sumStatement(statement);
  return [
    {
      label: t('statement.openingBalance'),
      value: formatBalance(statement.openingBalance),
    },
    {label: t('statement.debit'), value: formatMoney(debit)},
    {label: t('statement.credit'), value: formatMoney(credit)},
    {
      label: t('statement.closingBalance'),
      value: formatBalance(statement.closingBalance),
      isTotal: true,
    },
  ];
}

function useNotice(
  customerId: string,
  statement: Statement | undefined,
): string | null {
  const {t} = useTranslation('credit');
  const {formatCount} = useFormatters();
  if (useAppSelector(state => selectHasUnsyncedRecords(state, customerId))) {
    return t('statement.unsynced');
  }
  return statement?.isTruncated
    ? t('statement.truncated', {total: formatCount(statement.entries.length)})
    : null;
}

export function useStatement(
  customer: Customer,
  range: DateRange,
): StatementView {
  const {t} = useTranslation('credit');
  const formatBalance = useFormatBalance();
  const store = useCurrentStore();
  const isOnline = useAppSelector(selectIsOnline);
  const {
    currentData: statement,
    isError,
    refetch,
  } = creditApi.useGetStatementQuery(
    {customerId: customer.id, ...range},
    {skip: !isOnline, refetchOnMountOrArgChange: true},
  );
  const isDeviceOnly = !isOnline || isError;
  const localEntries = useAppSelector(state =>
    isDeviceOnly ? selectLocalLedger(state, customer.id) : undefined,
  );
  const entries = useMemo(
    () => statement && [...statement.entries].reverse(),
    [statement],
  );
  const summary = useSummary(statement);
  const notice = useNotice(customer.id, statement);

  if (isDeviceOnly) {
    return {
      isDeviceOnly,
      entries: localEntries,
      summary: [
        {
          label: t('balance.current'),
          value: formatBalance(customer.balance),
          isTotal: true,
        },
      ],
      notice: t('statement.deviceOnly'),
      emptyState: {title: t('statement.emptyOnDevice')},
      retry: isOnline ? () => void refetch() : undefined,
      outputs: null,
    };
  }
  return {
    isDeviceOnly,
    entries,
    summary,
    notice,
    emptyState: {
      title: t('statement.empty'),
      message: t('statement.emptyHint'),
    },
    retry: undefined,
    outputs: statement
      ? {
          getContent: () => describeStatement(statement, customer, store),
          getMessageContent: () =>
            describeStatement(
              truncateStatement(statement, MAX_MESSAGE_ENTRY_COUNT),
              customer,
              store,
            ),
          getFileRequest: format => ({
            url: `/customers/${customer.id}/statement/${format}`,
            params: range,
          }),
        }
      : null,
  };
}
