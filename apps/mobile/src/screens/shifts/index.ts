export {ShiftBanner} from './components/ShiftBanner';
export {ShiftEntrySheet} from './components/ShiftEntrySheet';
