export type {Actor} from './access';
export * from './cursor';
export * from './errors';
export * from './rateLimit';
export * from './schemas';
