import type {
  AttentionAction,
  AttentionGroup,
  AttentionTopic,
} from '@counterfoil/client/features/attention';
import {
  selectCustomerById,
  selectItemById,
} from '@counterfoil/client/features/catalog';
import {
  joinDetails,
  useFormatters,
} from '@counterfoil/client/features/formatting';
import type {Fix} from '@counterfoil/client/features/gst';
import {selectIsOwner} from '@counterfoil/client/features/session';
import {useAppSelector, useAppStore} from '@counterfoil/client/store';
import {
  formatNumberRange,
  type FindingKind,
  type FindingRow,
  type GstReturn,
} from '@counterfoil/domain/gstReturns';
import {useTranslation} from 'react-i18next';
import {useNavigate} from 'react-router';

interface RowView {
  message: string;
  caption?: string;
  /** Opens a page that every role can read. */
  link?: AttentionAction;
  /** Replaces link for the owner. */
  fix?: AttentionAction;
}

type Describers = {[Kind in FindingKind]: (row: FindingRow<Kind>) => RowView};

/** In the order of display. */
const TOPICS: Record<FindingKind, AttentionTopic> = {
  storeGstin: 'counter',
  unsyncedCounter: 'sync',
  numberGap: 'bill',
  duplicateNumber: 'bill',
  buyerGstin: 'customer',
  unsupportedRate: 'bill',
  otherSeller: 'counter',
  supplierGstin: 'customer',
  missingHsn: 'item',
};

function createAction(label: string, run: () => void): AttentionAction {
  return {
    label,
    run,
    variant: 'secondary',
    isRunning: false,
    isDisabled: false,
  };
}

function useDescribers(
  {period}: GstReturn,
  onFix: (fix: Fix) => void,
): Describers {
  const {t} = useTranslation('gst');
  const {formatMoney, formatDateTime} = useFormatters();
  const navigate = useNavigate();
  const {getState} = useAppStore();
  const createLink = (label: string, path: string): AttentionAction =>
    createAction(label, () => navigate(path));

  return {
    storeGstin: ({taxId}) => ({
      message: taxId ?? t('findings.storeGstin.missing'),
      fix: createLink(t('findings.storeGstin.fix'), '/settings/store'),
    }),
    unsyncedCounter: ({name, lastSeenAt}) => ({
      message: name,
      caption: t('findings.unsyncedCounter.caption', {
        time: formatDateTime(lastSeenAt),
      }),
      fix: createLink(t('findings.unsyncedCounter.fix'), '/settings/counters'),
    }),
    numberGap: gap => ({
      message: formatNumberRange(gap),
      caption: t('findings.numberGap.caption', {count: gap.numberCount}),
      fix: createAction(t('findings.numberGap.fix'), () =>
        onFix({kind: 'numberGap', gap, period}),
      ),
    }),
    duplicateNumber: ({number}) => ({
      message: number,
      link: createLink(
        t('findings.duplicateNumber.link'),
        `/bills?q=${encodeURIComponent(number)}`,
      ),
    }),
    buyerGstin({customerId, name, taxId}) {
      const link = createLink(
        t('findings.buyerGstin.link'),
        `/customers/${customerId}`,
      );
      const fix = createAction(t('findings.buyerGstin.fix'), () => {
        const customer = selectCustomerById(getState(), customerId);
        return customer ? onFix({kind: 'buyerGstin', customer}) : link.run();
      });
      return {message: name, caption: taxId, link, fix};
    },
    missingHsn({id, name, taxableAmount}) {
      const link = createLink(t('findings.missingHsn.link'), `/items/${id}`);
      const fix = createAction(t('findings.missingHsn.fix'), () => {
        const item = selectItemById(getState(), id);
        return item ? onFix({kind: 'missingHsn', item}) : link.run();
      });
      const caption = t('findings.missingHsn.caption', {
        amount: formatMoney(taxableAmount),
      });
      return {message: name, caption, link, fix};
    },
    unsupportedRate: ({taxPercent, billId, number}) => ({
      message: number,
      caption: `${taxPercent}%`,
      link: createLink(t('findings.openBill'), `/bills/${billId}`),
    }),
    otherSeller: ({billId, state, taxId}) => ({
      message: joinDetails([taxId, state]),
      link: createLink(t('findings.openBill'), `/bills/${billId}`),
    }),
    supplierGstin: ({id, name, taxAmount}) => ({
      message: name,
      caption: t('findings.supplierGstin.caption', {
        amount: formatMoney(taxAmount),
      }),
      link: createLink(t('findings.supplierGstin.link'), `/suppliers/${id}`),
    }),
  };
}

/** Describes each kind of finding as a card. onFix opens the dialog of a finding that one value fixes. */
export function useFindingGroups(
  gstReturn: GstReturn,
  onFix: (fix: Fix) => void,
): AttentionGroup[] {
  const {t} = useTranslation('gst');
  const navigate = useNavigate();
  const isOwner = useAppSelector(selectIsOwner);
  const describers = useDescribers(gstReturn, onFix);
  const bulkFixes: Partial<Record<FindingKind, AttentionAction[]>> = {
    missingHsn: [
      createAction(t('findings.missingHsn.fixAll'), () => navigate('/import')),
    ],
    unsupportedRate: [
      createAction(t('findings.unsupportedRate.fixAll'), () =>
        navigate('/items/tax-rate-change'),
      ),
    ],
  };

  function describeRows<Kind extends FindingKind>(
    kind: Kind,
    rows: FindingRow<Kind>[],
  ): AttentionGroup['rows'] {
    return rows.map((row, index) => {
      const {message, caption, link, fix = link} = describers[kind](row);
      const action = isOwner ? fix : link;
      return {
        id: `${kind}-${index}`,
        message,
        captions: caption ? [caption] : [],
        actions: action ? [action] : [],
      };
    });
  }

  return (Object.keys(TOPICS) as FindingKind[]).flatMap(kind => {
    const finding = gstReturn.findings?.[kind];
    return finding?.count
      ? {
          id: kind,
          topic: TOPICS[kind],
          tone: kind === 'storeGstin' ? 'danger' : 'warning',
          title: t(`findings.${kind}.title`),
          advice: t(`findings.${kind}.advice`),
          rowCount: finding.count,
          rows: describeRows(kind, finding.rows),
          actions: (isOwner && bulkFixes[kind]) || [],
        }
      : [];
  });
}
