import {addDaysToDate, getStartOfLocalDate} from '@counterfoil/domain/dates';
import {formatPhone} from '@counterfoil/domain/receipt';
import {REGULAR_CUSTOMER_WINDOW_DAYS} from '@counterfoil/domain/reports';
import type {Customer} from '@counterfoil/domain/schemas';
import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {sendRequest} from '../../services';
import {useAppDispatch, useAppStore} from '../../store';
import {
  selectAllCustomers,
  useCurrentStore,
  useCustomerSearch,
} from '../catalog';
import {joinDetails, useFormatters} from '../formatting';
import {useToday} from '../session';
import {
  AUDIENCES,
  canReceiveOffers,
  listAudience,
  type Audience,
} from './audiences';

export interface OfferRecipients extends ReturnType<typeof useCustomerSearch> {
  query: string;
  setQuery: (query: string) => void;
  selectedIds: ReadonlySet<string>;
  toggleCustomer: (customerId: string) => void;
  describeCustomer: (customer: Customer) => string;
  audienceOptions: {value: Audience | 'manual'; label: string}[];
  audience: Audience | 'manual';
  /** Selects and lists the audience. "manual" clears the selection. */
  chooseAudience: (audience: Audience | 'manual') => Promise<void>;
  /** Set when the regular customers could not be loaded. */
  error: unknown;
  emptyState: {title: string; message: string};
}

function useLoadAudience(): (audience: Audience) => Promise<string[]> {
  const dispatch = useAppDispatch();
  const appStore = useAppStore();
  const {timeZone} = useCurrentStore();
  const to = useToday();
  const from = addDaysToDate(to, 1 - REGULAR_CUSTOMER_WINDOW_DAYS);
  const fetchRegularCustomers = sendRequest<{rows: {customerId: string}[]}>({
    url: '/reports/regular-customers',
    params: {from, to},
  });

  return async audience => {
    const report =
      audience === 'regular' ? await dispatch(fetchRegularCustomers) : null;
    return listAudience(selectAllCustomers(appStore.getState()), audience, {
      regularCustomerIds: new Set(report?.rows.map(row => row.customerId)),
      activeSince: getStartOfLocalDate(from, timeZone).toISOString(),
    }).map(customer => customer.id);
  };
}

export function useOfferRecipients(initialIds: string[] = []): OfferRecipients {
  const {t} = useTranslation(['offers', 'common']);
  const {formatShortDate} = useFormatters();
  const store = useCurrentStore();
  const loadAudience = useLoadAudience();
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState(() => new Set(initialIds));
  const [audience, setAudience] = useState<Audience | 'manual'>('manual');
  const [error, setError] = useState<unknown>(null);
  const [audienceIds, setAudienceIds] = useState<Set<string> | null>(null);
  const latestAudience = useRef(audience);

  // A search covers every customer, so that one can be added to the audience.
  const listedIds = query ? null : audienceIds;
  const isListed = useCallback(
    (customer: Customer) =>
      canReceiveOffers(customer) && (listedIds?.has(customer.id) ?? true),
    [listedIds],
  );

  async function chooseAudience(choice: Audience | 'manual'): Promise<void> {
    latestAudience.current = choice;
    setAudience(choice);
    setAudienceIds(null);
    setSelectedIds(new Set());
    setError(null);
    const ids =
      choice !== 'manual' && (await loadAudience(choice).catch(setError));
    if (ids && latestAudience.current === choice) {
      setAudienceIds(new Set(ids));
      setSelectedIds(new Set(ids));
    }
  }

  function toggleCustomer(customerId: string): void {
    const ids = new Set(selectedIds);
    setSelectedIds(ids.delete(customerId) ? ids : ids.add(customerId));
    setAudienceIds(audienceIds && new Set(audienceIds).add(customerId));
  }

  function getEmptyTitle(): string {
    if (query) {
      return t('common:states.noMatches');
    }
    return t(
      audienceIds ? 'recipients.emptyAudience' : 'recipients.emptyTitle',
    );
  }

  return {
    ...useCustomerSearch(query, {filter: isListed}),
    query,
    setQuery,
    selectedIds,
    toggleCustomer,
    describeCustomer: ({phone, lastVisitAt}) =>
      joinDetails([
        phone && formatPhone(phone, store),
        lastVisitAt &&
          t('recipients.lastVisit', {date: formatShortDate(lastVisitAt)}),
      ]),
    audienceOptions: (['manual', ...AUDIENCES] as const).map(value => ({
      value,
      label: t(`audiences.${value}`),
    })),
    audience,
    chooseAudience,
    error,
    emptyState: {
      title: getEmptyTitle(),
      message: t(
        query || audienceIds
          ? 'recipients.onlyOptedIn'
          : 'recipients.emptyMessage',
      ),
    },
  };
}
