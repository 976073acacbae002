export {CameraScannerDialog} from './CameraScannerDialog';
export {useIsScanInProgress} from './useIsScanInProgress';
export {useKeyboardScanner} from './useKeyboardScanner';
