export * from './phoneNumber';
