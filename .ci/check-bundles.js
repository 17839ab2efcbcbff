// Usage: node .ci/check-bundles.js <output directory of `expo export --source-maps`>
const assert = require('node:assert/strict');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const MAX_BUNDLE_BYTES = 7_500_000;
const NON_PRODUCTION_SOURCE = /^\/(dev|test|e2e|node_modules\/react-native-web)\//;

const outputDirectory = process.argv[2];
const { fileMetadata } = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json')));

for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const { size } = statSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`));
  console.log(`${platform}: ${size} bytes, ${sources.length} modules`);

  assert(sources.includes('/App.tsx'), 'Expected source paths relative to the project root');
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCTION_SOURCE.test(source)),
    [],
  );
  assert(size <= MAX_BUNDLE_BYTES, `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}
