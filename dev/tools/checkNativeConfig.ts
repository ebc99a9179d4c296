/** Checks the permissions and entitlements that the config plugins produce, and SQLite's options. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { runExpo } from './runExpo';

interface IntrospectedConfig {
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
  android: { permissions: string[] };
  locales: Record<string, string>;
}

const { ios, android, locales } = JSON.parse(
  runExpo(['config', '--type', 'introspect', '--json']),
) as IntrospectedConfig;

assert.deepEqual(Object.keys(ios.entitlements).sort(), [
  'com.apple.developer.icloud-container-identifiers',
  'com.apple.developer.icloud-services',
]);
assert.ok(
  !android.permissions.includes('android.permission.RECORD_AUDIO'),
  'android.permissions includes RECORD_AUDIO',
);

// expo-dev-client adds the local network text, and removes it from release builds.
const usageKeys = Object.keys(ios.infoPlist).filter(
  (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
);
assert.deepEqual(usageKeys.sort(), ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
for (const language of ['en', 'ja']) {
  const texts = JSON.parse(readFileSync(locales[language] ?? '', 'utf8')) as { ios: object };
  assert.deepEqual(Object.keys(texts.ios).sort(), usageKeys);
}

const packageJson = JSON.parse(readFileSync('package.json', 'utf8')) as Record<string, unknown>;
assert.deepEqual(packageJson['op-sqlite'], { fts5: true }, 'the search index needs FTS5');

console.log(
  'native configuration: no microphone, no push entitlement, permission texts in en and ja',
);
