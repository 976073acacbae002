import {
  RECIPIENT_STATES,
  type OfferRecipient,
  type OfferSummary,
} from '@counterfoil/domain/offers';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDeliveryErrorMessage} from '../delivery';
import {useFormatters, type StatusBadge} from '../formatting';
import {usePagedRows, type PagedRows} from '../paging';
import type {Confirm} from '../prompts';
import {offersApi} from './offersApi';

/** Sending takes no store lock, so no store:changed event reports its progress. */
const PROGRESS_POLL_INTERVAL_MS = 3000;

const STATE_TONES = {
  queued: 'warning',
  sending: 'warning',
  sent: 'success',
  partlySent: 'warning',
  notSent: 'neutral',
  failed: 'danger',
  skipped: 'neutral',
  unconfirmed: 'warning',
} as const;

export interface OfferView extends OfferSummary {
  time: string;
  /** The recipient counts, such as "Sent 10 · Failed 2". */
  results: string;
  badge: StatusBadge;
}

export interface RecipientView extends OfferRecipient {
  reason: string | null;
  badge: StatusBadge;
}

export interface OfferDetail {
  offer: OfferView | undefined;
  /** Those with a problem come first. */
  recipients: RecipientView[] | undefined;
  error: unknown;
  refetch: () => void;
  pauseMessage: string | null;
  /** Stops an offer that is being sent, or retries the recipients that failed. */
  action: {
    label: string;
    isDestructive: boolean;
    isRunning: boolean;
    run: () => void;
  } | null;
  actionErrorMessage: string | null;
}

function getDisplayState({
  state,
  pauseReason,
  recipientCounts,
}: OfferSummary): keyof typeof STATE_TONES {
  if (state === 'queued') {
    return pauseReason ? 'queued' : 'sending';
  }
  if (recipientCounts.sent > 0) {
    return recipientCounts.failed > 0 ? 'partlySent' : 'sent';
  }
  return recipientCounts.failed > 0 ? 'failed' : 'notSent';
}

function useDescribeOffer(): (offer: OfferSummary) => OfferView {
  const {t} = useTranslation('offers');
  const {formatCount, formatDateTime} = useFormatters();
  return offer => {
    const displayState = getDisplayState(offer);
    return {
      ...offer,
      time: formatDateTime(offer.createdAt),
      results: RECIPIENT_STATES.filter(
        state => offer.recipientCounts[state] > 0,
      )
        .map(
          state =>
            `${t(`states.${state}`)} ${formatCount(offer.recipientCounts[state])}`,
        )
        .join(' · '),
      badge: {
        label: t(`states.${displayState}`),
        tone: STATE_TONES[displayState],
      },
    };
  };
}

function getQueryOptions(offers: (OfferSummary | undefined)[] = []): {
  refetchOnMountOrArgChange: true;
  pollingInterval: number;
} {
  const isInProgress = offers.some(offer => offer?.state === 'queued');
  return {
    refetchOnMountOrArgChange: true,
    pollingInterval: isInProgress ? PROGRESS_POLL_INTERVAL_MS : 0,
  };
}

export function useOfferList(): PagedRows<OfferView> {
  const describeOffer = useDescribeOffer();
  const {data} = offersApi.endpoints.getOffers.useInfiniteQueryState();
  const offers = data?.pages.flatMap(page => page.rows);
  const list = usePagedRows(
    offersApi.useGetOffersInfiniteQuery(undefined, getQueryOptions(offers)),
  );
  return {...list, rows: list.rows?.map(describeOffer)};
}

function useRecipientViews(
  recipients: OfferRecipient[] | undefined,
): RecipientView[] | undefined {
  const {t} = useTranslation(['offers', 'delivery']);
  return useMemo(() => {
    const getReason = ({state, errorCode}: OfferRecipient): string | null =>
      state === 'unconfirmed'
        ? t('detail.unconfirmedReason')
        : errorCode && t(`delivery:smsErrors.${errorCode}`);
    return recipients
      ?.map(recipient => ({
        ...recipient,
        reason: getReason(recipient),
        badge: {
          label: t(`states.${recipient.state}`),
          tone: STATE_TONES[recipient.state],
        },
      }))
      .sort((first, second) => Number(!first.reason) - Number(!second.reason));
  }, [recipients, t]);
}

export function useOfferDetail(offerId: string, confirm: Confirm): OfferDetail {
  const {t} = useTranslation('offers');
  const describeOffer = useDescribeOffer();
  const getErrorMessage = useDeliveryErrorMessage();
  const {currentData: offer} =
    offersApi.endpoints.getOffer.useQueryState(offerId);
  const {error, refetch} = offersApi.useGetOfferQuery(
    offerId,
    getQueryOptions([offer]),
  );
  const [changeOffer, change] = offersApi.useChangeOfferMutation();
  const {queued = 0, failed = 0} = offer?.recipientCounts ?? {};

  async function stopOffer(): Promise<void> {
    const prompt = {
      title: t('detail.stopTitle'),
      message: t('detail.stopMessage'),
      confirmLabel: t('detail.stop'),
    };
    if (await confirm(prompt)) {
      await changeOffer({offerId, action: 'stop'});
    }
  }

  const action =
    queued > 0
      ? {label: t('detail.stop'), isDestructive: true, run: stopOffer}
      : {
          label: t('detail.retry', {count: failed}),
          isDestructive: false,
          run: () => changeOffer({offerId, action: 'retry'}),
        };

  return {
    offer: offer && describeOffer(offer),
    recipients: useRecipientViews(offer?.recipients),
    error,
    refetch: () => void refetch(),
    pauseMessage: offer?.pauseReason ? t(`pauses.${offer.pauseReason}`) : null,
    action:
      queued + failed > 0 ? {...action, isRunning: change.isLoading} : null,
    actionErrorMessage: change.error ? getErrorMessage(change.error) : null,
  };
}
