export const TEST_POOL_SIZE = 4;

export const TEST_SETTINGS = {
  jwtSecret: 'a-secret-for-tests-of-32-or-more-characters',
  // Every test user signs in from the loopback address.
  signInLimitPerAddress: 1_000_000,
};
