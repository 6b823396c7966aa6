module.exports = {
  // The first test of a cold run waits for Babel to compile React Native.
  testTimeout: 180_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/app"],
    testMatch: ["**/*.test.{ts,tsx}"],
    setupFiles: ["<rootDir>/test/app/setup.ts"],
    clearMocks: true,
  })),
};
