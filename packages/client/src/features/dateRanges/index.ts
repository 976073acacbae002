export * from './presets';
export * from './useDateRangePresets';
