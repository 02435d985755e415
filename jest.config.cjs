// Assertions on dates expect this locale. Workers inherit the variable.
process.env.LC_ALL = 'en_US.UTF-8';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/screens/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/jestSetup.js'],
    transform: {
      // Compiles for Hermes, as Metro does. The preset's default applies more transforms.
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } },
      ],
      '\\.m4a$': '<rootDir>/tests/support/audioTransformer.cjs',
    },
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  reporters: [['summary', { summaryThreshold: 0 }]],
  testTimeout: 120_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
};
