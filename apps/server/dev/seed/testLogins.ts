/** Signing in with either email prints its code. The tokens let screenshots skip the sign-in. */
export const TEST_LOGINS = {
  driver: { email: 'driver@morocota.test', token: 'development-driver-token' },
  operator: { email: 'operator@morocota.test', token: 'development-operator-token' },
};
