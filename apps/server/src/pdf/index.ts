export * from './document';
export * from './text';
