import {createLazyComponent} from '../../ui';

export const LazyShiftEntryDialog = createLazyComponent(
  async () => (await import('./ShiftEntryDialog')).ShiftEntryDialog,
);
