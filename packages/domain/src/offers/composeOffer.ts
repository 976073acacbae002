import {
  formatPhone,
  removeEmpty,
  replaceCurrencySymbols,
  wrapText,
} from '../receipt';
import type {Store} from '../schemas';
import {
  countSmsSegments,
  fillTemplate,
  findStoreSmsRefusal,
  listTemplateVariables,
  MAX_SMS_SEGMENTS,
  MAX_VARIABLE_LENGTH,
  type DltSettings,
  type SmsErrorCode,
} from '../sms';

export interface ComposedOffer {
  message: string;
  segmentCount: number;
  /** Why the message cannot be sent. */
  refusal: SmsErrorCode | null;
}

// The server receives no replies, so the wording sends the customer to the shop.
const OPT_OUT_TEXTS = [
  {
    script: /\p{Script=Devanagari}/u,
    withPhone: 'ऑफ़र बंद करने के लिए {phone} पर कॉल करें।',
    withoutPhone: 'ऑफ़र बंद करने के लिए दुकान पर बताएँ।',
  },
  {
    script: /\p{Script=Tamil}/u,
    withPhone: 'சலுகைகளை நிறுத்த {phone} ஐ அழைக்கவும்.',
    withoutPhone: 'சலுகைகளை நிறுத்த கடையில் சொல்லவும்.',
  },
];
const ENGLISH_OPT_OUT_TEXT = {
  withPhone: 'To stop offers, call {phone}.',
  withoutPhone: 'To stop offers, tell us at the shop.',
};

function formatOptOut(text: string, store: Store): string {
  const {withPhone, withoutPhone} =
    OPT_OUT_TEXTS.find(({script}) => script.test(text)) ?? ENGLISH_OPT_OUT_TEXT;
  const {phone} = store;
  return phone
    ? withPhone.replace('{phone}', () => formatPhone(phone, store))
    : withoutPhone;
}

/** Spreads text over the template's {offer} variables. Nothing may be added to a template, so it holds its own opt-out wording. */
function fillOfferTemplate(
  template: string,
  text: string,
  store: Store,
): {message: string; isComplete: boolean} {
  const parts = wrapText(text, MAX_VARIABLE_LENGTH, part => part.length);
  const variables = listTemplateVariables(template);
  return {
    message: fillTemplate<'offer'>(template, {store: store.name, offer: parts}),
    isComplete:
      parts.length <= variables.filter(name => name === 'offer').length,
  };
}

/** Returns the message that customers receive. A text that does not fit is refused, never cut. */
export function composeOffer(
  text: string,
  store: Store,
  dlt: DltSettings | null,
): ComposedOffer {
  const offer = replaceCurrencySymbols(text.trim());
  const template = dlt?.templates.offer?.text;
  const {message, isComplete} = template
    ? fillOfferTemplate(template, offer, store)
    : {
        message: `${store.name}: ${offer}\n${formatOptOut(offer, store)}`,
        isComplete: true,
      };
  const segmentCount = countSmsSegments(message);
  const [refusal = null] = removeEmpty<SmsErrorCode>([
    findStoreSmsRefusal(store),
    dlt && !template && 'SMS_TEMPLATE_MISSING',
    (!isComplete || segmentCount > MAX_SMS_SEGMENTS) && 'SMS_TOO_LONG',
  ]);
  return {message, segmentCount, refusal};
}
