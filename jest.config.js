const {
  createNodeProject,
  createScreenProject,
} = require('./test/jest/projects');

const SERVER_DIRECTORIES = '<rootDir>/{functions,rules-tests}';
// A *.serial.test file uses the feed, which all tests share, so those files run one at a time.
const SERIAL_PATTERN = '\\.serial\\.test\\.';

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject(
      'unit',
      ['<rootDir>/**/*.test.ts'],
      [SERIAL_PATTERN, '<rootDir>/(functions|rules-tests)/'],
    ),
    createNodeProject(
      'server',
      [`${SERVER_DIRECTORIES}/**/*.test.ts`],
      [SERIAL_PATTERN],
    ),
    createNodeProject('serial-server', ['<rootDir>/**/*.serial.test.ts']),
    ...['ios', 'android'].flatMap(platform => [
      createScreenProject(
        platform,
        platform,
        ['<rootDir>/**/*.test.tsx'],
        [SERIAL_PATTERN],
      ),
      createScreenProject(`serial-${platform}`, platform, [
        '<rootDir>/**/*.serial.test.tsx',
      ]),
    ]),
  ],
};
