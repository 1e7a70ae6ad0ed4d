const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [nodeModulesPattern, ...otherPatterns] = transformIgnorePatterns;

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  transformIgnorePatterns: [
    nodeModulesPattern.replace('(?!(', '(?!(@noble|@formatjs|'),
    ...otherPatterns,
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
};
