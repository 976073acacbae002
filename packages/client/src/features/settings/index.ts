export {useUpdateStore} from './settingsApi';
export type {SelectOption, StoreFields} from './storeFields';
export * from './useBillingSettingsForm';
export * from './useCounters';
export * from './useDescribeCounter';
export * from './useShopFeaturesForm';
export * from './useStoreProfileForm';
export * from './useTaxRates';
export * from './useTeam';
