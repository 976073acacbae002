export {
  selectBootStatus,
  selectHasWriteError,
  selectIsWriter,
  type BootStatus,
} from './bootSlice';
export * from './commitActions';
export * from './hooks';
export {registerSlice} from './registeredSlices';
export type * from './types';
