export * from './accountNumber';
export * from './banks';
export * from './fee';
export * from './nationalId';
export * from './parsePaymentDetails';
export * from './paymentProfile';
export * from './phoneNumber';
export * from './profileForm';
