const { compilerOptions: base } = require('../tsconfig.base.json');
const { compilerOptions: own } = require('./tsconfig.json');

module.exports = {
  roots: ['<rootDir>/test'],
  testRegex: '\\.spec\\.ts$',
  // These need several connections or logins, which only a PostgreSQL server has.
  testPathIgnorePatterns: process.env.TEST_DATABASE_URL
    ? []
    : ['\\.postgres\\.spec\\.ts$'],
  testTimeout: 120_000,
  // Each file loads the whole server, and Jest keeps every copy.
  workerIdleMemoryLimit: process.argv.includes('-i') ? undefined : '1GB',
  setupFiles: ['reflect-metadata'],
  transform: {
    '\\.ts$': [
      'ts-jest',
      {
        diagnostics: false,
        // As CommonJS, `import()` becomes `require`, and Jest needs no experimental flag.
        tsconfig: {
          ...base,
          ...own,
          module: 'commonjs',
          moduleResolution: 'node10',
        },
      },
    ],
  },
  moduleNameMapper: {
    // test/support drives the source here, and the built server in the browser tests.
    '^#server/(.*)$': '<rootDir>/src/$1',
    '^@food-delivery/domain$': '<rootDir>/../domain/src',
    '^node-pg-migrate$': '<rootDir>/test/support/node-pg-migrate.js',
  },
};
