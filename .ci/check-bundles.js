// Fails if an exported bundle is too large or contains development code.
const assert = require('node:assert');
const { readdirSync, readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const MAX_BUNDLE_BYTES = 7_000_000;

const exportDirectory = process.argv[2];
const bundlePaths = readdirSync(exportDirectory, { recursive: true })
  .filter((name) => name.endsWith('.hbc'))
  .map((name) => path.join(exportDirectory, name));
assert.equal(bundlePaths.length, 2, 'Expected one bundle for Android and one for iOS');

for (const bundlePath of bundlePaths) {
  const { size } = statSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const projectSources = sources.filter((source) => !source.includes('node_modules'));
  console.log(`${bundlePath}: ${size} bytes, ${projectSources.length} project files`);
  assert(size <= MAX_BUNDLE_BYTES, `${bundlePath} exceeds ${MAX_BUNDLE_BYTES} bytes`);
  assert.deepEqual(
    projectSources.filter((source) => /(^|\/)dev\//.test(source)),
    [],
  );
}
