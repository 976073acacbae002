export * from './useCounterPick';
export * from './useCreateStoreForm';
export * from './useSignIn';
export * from './useSignOutPrompt';
