export * from './composeOffer';
export * from './offer';
export * from './promotionalHours';
