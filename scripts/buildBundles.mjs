// Exports the iOS and Android Hermes bundles into dist/, prints their sizes, and fails if either
// contains a file that must not ship.

import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findBundleProblems } from './guards/bundleSources.mjs';
import { runExpo } from './runExpo.mjs';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const BYTES_PER_MB = 1_000_000;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

console.log(`Exporting the ${PLATFORMS.join(' and ')} bundles`);
const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
runExpo(['export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const sizeMb = statSync(bundlePath).size / BYTES_PER_MB;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB, ${bundlePath}`);

  for (const problem of findBundleProblems(readJson(`${bundlePath}.map`))) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}
