export {LazyShiftEntryDialog} from './LazyShiftEntryDialog';
export {ShiftBanner} from './ShiftBanner';
export {ShiftEntryDialog} from './ShiftEntryDialog';
