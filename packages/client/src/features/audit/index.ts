export * from './useAuditLog';
export * from './useDescribeAuditEntry';
