import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js/min';

/** A national currency's ISO 4217 code starts with its country's code. EUR has no country. */
function getStoreCountry(store: {currency: string}): CountryCode | undefined {
  const country = store.currency.slice(0, 2);
  return isSupportedCountry(country) ? country : undefined;
}

/** Parses a number as people type it. Without a country code, it is in the store's country. */
export function parsePhone(
  text: string,
  store: {currency: string},
): PhoneNumber | null {
  const phoneNumber = parsePhoneNumberFromString(text.trim(), {
    defaultCountry: getStoreCountry(store),
    extract: false,
  });
  return phoneNumber?.isValid() ? phoneNumber : null;
}

/** Returns the E.164 form, such as +919876543210, or null when text is not a phone number. */
export function normalizePhone(
  text: string,
  store: {currency: string},
): string | null {
  return parsePhone(text, store)?.number ?? null;
}
