export * from './useCounterPick';
export * from './useCreateStoreForm';
export * from './useLeaveStore';
export * from './useSignIn';
export * from './useSignOutPrompt';
