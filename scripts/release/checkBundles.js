import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = '.cache/release';
const RELEASE_SERVICES_SOURCE = '/app/phone/createPhoneServices.js';
// Server code, which names the secrets, is excluded as well as development code.
const EXCLUDED_SOURCE_PATTERN = /^\/(dev|test|scripts|functions(?!\/domain))\//;

// The Hermes compiler has no build for Linux on Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

async function readOutputJson(relativePath) {
  return JSON.parse(await readFile(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function exportBundles() {
  const flags = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ];
  return execa('expo', ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...flags], {
    preferLocal: true,
  });
}

async function checkBundle(platform, bundlePath) {
  const { sources } = await readOutputJson(`${bundlePath}.map`);
  // This also proves that source paths have the form that EXCLUDED_SOURCE_PATTERN expects.
  assert.ok(
    sources.includes(RELEASE_SERVICES_SOURCE),
    `The ${platform} bundle lacks ${RELEASE_SERVICES_SOURCE}.`,
  );
  const excludedSources = sources.filter((source) => EXCLUDED_SOURCE_PATTERN.test(source));
  assert.ok(excludedSources.length === 0, `The ${platform} bundle contains ${excludedSources.join(', ')}.`);

  const { size } = await stat(path.join(OUTPUT_DIRECTORY, bundlePath));
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/, in ${size} bytes`);
}

/** Exports the release entry for both platforms and inspects the source maps. */
export async function checkBundles() {
  await exportBundles();
  const { fileMetadata } = await readOutputJson('metadata.json');
  for (const platform of PLATFORMS) await checkBundle(platform, fileMetadata[platform].bundle);
}
