// Runs the acceptance tests under the Android preset. `npm test` runs them under the iOS preset.
const config = require('./jest.config');

const androidProject = config.projects.find(({ displayName }) => displayName === 'android');

module.exports = {
  ...config,
  projects: [
    {
      ...androidProject,
      testMatch: ['<rootDir>/tests/acceptance/*.test.tsx'],
      testPathIgnorePatterns: [],
    },
  ],
};
