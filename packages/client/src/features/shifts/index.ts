export {selectHasCashDrawer} from './shiftSelectors';
export {useShift, useShiftList} from './shiftsApi';
export {useCashDrawer} from './useCashDrawer';
export {useShiftEntryForm, type ShiftEntryFormProps} from './useShiftEntryForm';
export {useShiftGuard} from './useShiftGuard';
export {useShiftReminder} from './useShiftReminder';
export {useShiftSummarizer} from './useShiftSummarizer';
export {useShiftView, type ShiftView} from './useShiftView';
