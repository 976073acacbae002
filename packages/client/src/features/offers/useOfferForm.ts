import {isIndianStore} from '@counterfoil/domain/india';
import {
  composeOffer,
  createOfferSchema,
  findNextPromotionalStart,
} from '@counterfoil/domain/offers';
import {removeEmpty} from '@counterfoil/domain/receipt';
import {getSegmentLimit} from '@counterfoil/domain/sms';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {toApiError} from '../../services';
import {
  useAppDispatch,
  useAppSelector,
  useCreateId,
  type RootState,
} from '../../store';
import {syncNow} from '../../sync';
import {selectCustomerById, useCurrentStore} from '../catalog';
import {useDeliveryErrorMessage, useGetSmsSettingsQuery} from '../delivery';
import {useFormatters} from '../formatting';
import {useSubmitForm, type SubmitForm} from '../forms';
import {useGetCurrentTime} from '../session';
import {canReceiveOffers} from './audiences';
import {offersApi} from './offersApi';

const offerFormSchema = createOfferSchema.pick({text: true});

export interface OfferForm extends SubmitForm<{text: string}> {
  /** The message as customers will receive it. */
  preview: string;
  counts: {label: string; value: string}[];
  /** Why the offer cannot be sent, or will be delayed. */
  warnings: string[];
  hasRecipients: boolean;
  canSend: boolean;
  /** Also set after a gateway failure, since the offer is then stored and can be retried. */
  createdOfferId: string | null;
  submitLabel: string;
}

function selectReachableIds(
  state: RootState,
  customerIds: Iterable<string>,
): string[] {
  return [...customerIds].flatMap(id => {
    const customer = selectCustomerById(state, id);
    return customer && canReceiveOffers(customer) ? [customer.id] : [];
  });
}

/** Returns the same id while the content is unchanged, so that a repeat after a lost response sends nothing twice. */
function useGetOfferId(): (content: object) => string {
  const createId = useCreateId();
  const previous = useRef({json: '', id: ''});
  return content => {
    const json = JSON.stringify(content);
    if (json !== previous.current.json) {
      previous.current = {json, id: createId()};
    }
    return previous.current.id;
  };
}

export function useOfferForm(selectedIds: Iterable<string>): OfferForm {
  const {t} = useTranslation('offers');
  const {formatCount} = useFormatters();
  const dispatch = useAppDispatch();
  const store = useCurrentStore();
  const getCurrentTime = useGetCurrentTime();
  const getErrorMessage = useDeliveryErrorMessage();
  const getOfferId = useGetOfferId();
  const [createdOfferId, setCreatedOfferId] = useState<string | null>(null);
  const {data: settings} = useGetSmsSettingsQuery();
  const [createOffer, {error}] = offersApi.useCreateOfferMutation();
  const customerIds = useAppSelector(
    state => selectReachableIds(state, selectedIds),
    shallowEqual,
  );

  const offerForm = useSubmitForm<{text: string}>({
    schema: offerFormSchema,
    defaultValues: {text: ''},
    async onSubmit({text}) {
      const id = getOfferId({text, customerIds});
      // The server checks its own copy of each customer's consent.
      await dispatch(syncNow());
      const result = await createOffer({id, text, customerIds});
      if (
        result.error &&
        toApiError(result.error).code !== 'SMS_GATEWAY_FAILED'
      ) {
        throw result.error;
      }
      setCreatedOfferId(id);
    },
  });

  const text = offerForm.form.watch('text').trim();
  const {message, segmentCount, refusal} = composeOffer(
    text || '...',
    store,
    settings?.dlt ?? null,
  );
  const totalSegmentCount = segmentCount * customerIds.length;
  const exceedsDailyLimit =
    settings &&
    settings.segmentCountToday + totalSegmentCount >
      getSegmentLimit(settings.dailySegmentLimit, 'offer');
  const isOutsideHours =
    isIndianStore(store) &&
    findNextPromotionalStart(new Date(getCurrentTime())) !== null;

  return {
    ...offerForm,
    errorMessage: offerForm.errorMessage && getErrorMessage(error),
    preview: message,
    counts: [
      {label: t('form.recipientCount'), value: formatCount(customerIds.length)},
      {label: t('form.segmentCount'), value: formatCount(segmentCount)},
      {
        label: t('form.totalSegmentCount'),
        value: formatCount(totalSegmentCount),
      },
    ],
    warnings: refusal
      ? [getErrorMessage({code: refusal})]
      : removeEmpty([
          isOutsideHours && t('pauses.promotionalHours'),
          exceedsDailyLimit && t('pauses.dailyLimit'),
        ]),
    createdOfferId,
    hasRecipients: customerIds.length > 0,
    canSend: refusal === null && customerIds.length > 0,
    submitLabel: t('form.send', {count: customerIds.length}),
  };
}
