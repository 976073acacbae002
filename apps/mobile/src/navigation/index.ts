export {useOpenForResult, useReturnResult} from './screenResults';
export {useDeferredScreenUpdates} from './ScreenStoreProvider';
export type {ScreenComponents, ScreenName, ScreenProps} from './types';
export {useAppNavigation, useOpenTab} from './useAppNavigation';
