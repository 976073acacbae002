export {CameraScannerDialog} from './CameraScannerDialog';
export {useKeyboardScanner} from './useKeyboardScanner';
