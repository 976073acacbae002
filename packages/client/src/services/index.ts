export {api, LIVE_TAG, type RequestArgs} from './api';
export * from './errorMessages';
export * from './errors';
export * from './redactError';
export * from './requests';
