import { spawnSync } from 'node:child_process';

import { getDatabaseUrl, replaceDatabaseName } from './database';
import { findGo } from './prerequisites';

// `go test` prints the reason for a skip only with -v.
if (!process.env.TEST_S3_ENDPOINT)
  console.log('TEST_S3_ENDPOINT is not set: S3 tests are skipped.');

// -count=1 disables Go's result cache, which tracks neither PostgreSQL nor the TEST_S3_ variables.
const { status } = spawnSync(findGo(), ['-C', 'server', 'test', '-race', '-count=1', './...'], {
  stdio: 'inherit',
  env: { ...process.env, DATABASE_URL: replaceDatabaseName(getDatabaseUrl(), 'postgres') },
});
process.exitCode = status ?? 1;
