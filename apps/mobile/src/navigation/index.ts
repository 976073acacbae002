export {useOpenForResult, useReturnResult} from './screenResults';
export type {ScreenComponents, ScreenName, ScreenProps} from './types';
export {useAppNavigation, useOpenTab} from './useAppNavigation';
