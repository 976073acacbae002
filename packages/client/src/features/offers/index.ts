export * from './useOfferForm';
export * from './useOfferRecipients';
export * from './useOffers';
