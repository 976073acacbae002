export * from './formatAuditValue';
export * from './schemas';
