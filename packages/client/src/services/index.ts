export {api, LIVE_TAG, type RequestArgs} from './api';
export * from './errorMessages';
export * from './errors';
export * from './requests';
