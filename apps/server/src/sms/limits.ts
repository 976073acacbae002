/** Anyone can create a store, so these bound what a store can cost the operator. */
export interface SmsLimits {
  dailySegmentLimit: number;
  /** ISO 3166 country codes. */
  allowedCountries: string[];
}

export const DEFAULT_SMS_LIMITS: SmsLimits = {
  dailySegmentLimit: 2500,
  allowedCountries: ['IN'],
};

export function getSmsLimits(settings: {smsLimits?: SmsLimits}): SmsLimits {
  return settings.smsLimits ?? DEFAULT_SMS_LIMITS;
}
