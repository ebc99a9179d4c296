/** Compiles the release bundles to Hermes bytecode, and checks their size and their sources. */
import assert from 'node:assert/strict';
import { globSync, readFileSync, statSync } from 'node:fs';

import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTE_COUNT = 8_000_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|test|bench)\/|\.test\.tsx?$/;

runExpo([
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
]);

for (const platform of ['ios', 'android']) {
  const [bundlePath] = globSync(`${OUTPUT_DIRECTORY}/_expo/static/js/${platform}/*.hbc`);
  assert.ok(bundlePath, `no Hermes bundle was exported for platform ${platform}`);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  assert.ok(
    sources.some((source) => /^\/?src\/App\.tsx$/.test(source)),
    `${bundlePath}.map does not list src/App.tsx`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );

  const byteCount = statSync(bundlePath).size;
  assert.ok(
    byteCount <= MAX_BUNDLE_BYTE_COUNT,
    `${platform} bundle has ${byteCount} bytes, the maximum is ${MAX_BUNDLE_BYTE_COUNT}`,
  );
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode, no development source`);
}
