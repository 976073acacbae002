export * from './upiQrCode';
