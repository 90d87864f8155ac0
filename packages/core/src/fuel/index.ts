export * from './fuelPurchase';
export * from './plateSchedule';
