// Checks what can be checked of the phone app without a phone: its permissions, native projects and bundles.
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { runExpo } from './support/expo.js';
import { checkNativeProjects } from './support/nativeProjects.js';

const IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'VIBRATE',
].map((name) => `android.permission.${name}`);
const MAX_ANDROID_BYTECODE_MB = 6.6;
const STAND_IN_SOURCE = /\/services\/standIn\/|\/node_modules\/(sql\.js|kysely)\//;

const readJson = async (file) => JSON.parse(await readFile(file, 'utf8'));

// Gradle merges these into the app's manifest, so Expo's configuration alone does not show them.
async function permissionsOfLibraries({ _internal: { autolinkedModules, projectRoot } }) {
  const { dependencies } = await readJson(path.join(projectRoot, 'package.json'));
  const manifests = [...autolinkedModules, ...Object.keys(dependencies)]
    .map((name) => path.join(projectRoot, '../node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  assert.ok(manifests.length, 'No Android library was found.');
  const texts = await Promise.all(manifests.map((file) => readFile(file, 'utf8')));
  return [...texts.join('').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(([, name]) => name);
}

async function checkConfiguration() {
  const config = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json']));
  const {
    _internal: {
      modResults: { ios, android },
    },
  } = config;

  const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(asked.sort(), IOS_PERMISSIONS);
  asked.forEach((key) => assert.doesNotMatch(ios.infoPlist[key], /PRODUCT_NAME/, `${key} has a stock text.`));
  assert.equal(ios.infoPlist.UIBackgroundModes, undefined);
  assert.equal(config.ios.privacyManifests.NSPrivacyTracking, false);
  assert.deepEqual(config.ios.privacyManifests.NSPrivacyTrackingDomains, []);

  const declared = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const removed = declared
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  const wanted = new Set([
    ...declared.map((entry) => entry['android:name']),
    ...(await permissionsOfLibraries(config)),
  ]);
  assert.deepEqual([...wanted].filter((name) => !removed.includes(name)).sort(), ANDROID_PERMISSIONS);
  console.log('Permissions: only those in use, and no tracking.');
}

async function checkBundles(folder) {
  // Hermes ships no compiler for Linux on Arm.
  const format = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runExpo(['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', folder, ...format]);

  const { fileMetadata } = await readJson(path.join(folder, 'metadata.json'));
  for (const platform of ['ios', 'android']) {
    const bundle = path.join(folder, fileMetadata[platform].bundle);
    const { sources } = await readJson(`${bundle}.map`);
    assert.ok(
      sources.some((file) => file.endsWith('/services/api/client.js')),
      'The source map does not list the app.',
    );
    assert.deepEqual(
      sources.filter((file) => STAND_IN_SOURCE.test(file)),
      [],
      `The ${platform} bundle holds the stand-in.`,
    );
    const megabytes = (await stat(bundle)).size / 1e6;
    const isBytecode = bundle.endsWith('.hbc');
    const kind = isBytecode ? 'Hermes bytecode' : 'JavaScript (bytecode cannot be measured here)';
    console.log(`${platform}: ${megabytes.toFixed(2)} MB of ${kind}, without the stand-in.`);
    if (platform === 'android' && isBytecode) {
      assert.ok(megabytes < MAX_ANDROID_BYTECODE_MB, `The limit is ${MAX_ANDROID_BYTECODE_MB} MB.`);
    }
  }
}

await checkConfiguration();
await checkNativeProjects();
const folder = await mkdtemp(path.join(os.tmpdir(), 'leave-claims-phone-'));
try {
  await checkBundles(folder);
} finally {
  await rm(folder, { recursive: true, force: true });
}
