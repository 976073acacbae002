export {ShiftBanner} from './ShiftBanner';
export {ShiftEntryDialog} from './ShiftEntryDialog';
