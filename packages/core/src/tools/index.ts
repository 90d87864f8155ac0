export * from './paymentBalance';
export * from './paymentMethods';
export * from './remittance';
