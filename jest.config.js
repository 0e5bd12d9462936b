const shared = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(dev|test)/(.*)$': '<rootDir>/$1/$2',
    '^@server/(.*)$': '<rootDir>/server/src/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/(\\.cache|\\.data|dist|server/dist|ios|android)/'],
};

/** `.test.tsx` files render React Native, once for each platform. */
const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: '<rootDir>/test/app/support/environment.js',
  testMatch: ['<rootDir>/**/*.test.tsx'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: {
        '\\.ts$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
    },
    phone('ios'),
    phone('android'),
  ],
};
