export * from './claimCounter';
export * from './currentTime';
export * from './selectors';
export type {SignOutReason} from './sessionSlice';
export * from './signIn';
export * from './signOut';
export * from './verifyDevice';
