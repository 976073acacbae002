export * from './useLabelForm';
