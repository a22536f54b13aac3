// Follows docs/phone-builds.md as far as it goes without an SDK, in a copy of the app's configuration.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cp, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { APP_DIR, runExpo } from './expo.js';

const SETTINGS = `LEAVE_CLAIMS_SERVER_URL=https://hr.example.com
LEAVE_CLAIMS_APP_ID=com.example.hr
LEAVE_CLAIMS_APPLE_TEAM=A1B2C3D4E5
LEAVE_CLAIMS_REBUILD=7
`;

const inPackage = (name, file) =>
  path.join(createRequire(import.meta.url).resolve(`${name}/package.json`), '..', file);

const EXPECTED = {
  'android/app/build.gradle': [
    /applicationId 'com\.example\.hr'/,
    /versionCode \d{3,}07\n/,
    /upload \{\s+if \(findProperty\('LEAVE_CLAIMS_KEYSTORE'\)\)/,
    /release \{[^}]*signingConfig signingConfigs\.upload\n/,
  ],
  'android/gradle.properties': [/^android\.minSdkVersion=29$/m],
  'android/app/src/main/AndroidManifest.xml': [
    /android:autoVerify="true"/,
    /<data android:scheme="https" android:host="hr\.example\.com" android:path="\/app\/activate"/,
  ],
  'ios/LeaveClaims/Info.plist': [/EXExpoAppSceneDelegate/, /CFBundleVersion<\/key>\s+<string>\d{3,}07</],
  'ios/LeaveClaims/AppDelegate.swift': [/ExpoReactNativeFactoryProvider/],
  'ios/LeaveClaims/LeaveClaims.entitlements': [/applinks:hr\.example\.com/],
  'ios/LeaveClaims.xcodeproj/project.pbxproj': [/DEVELOPMENT_TEAM = "?A1B2C3D4E5/],
  'app.config': [/"serverUrl":"https:\/\/hr\.example\.com"/],
};

export async function checkNativeProjects() {
  await mkdir(path.join(APP_DIR, '.expo'), { recursive: true });
  const copy = await mkdtemp(path.join(APP_DIR, '.expo', 'prebuild-'));
  try {
    for (const name of ['app.config.js', 'package.json', 'assets', 'plugins']) {
      await cp(path.join(APP_DIR, name), path.join(copy, name), { recursive: true });
    }
    await writeFile(path.join(copy, '.env'), SETTINGS);
    await runExpo(['prebuild', copy, '--no-install', '--template', inPackage('expo', 'template.tgz')]);
    // The step in which Xcode and Gradle put the configuration into the app, with no variable of the shell's.
    execFileSync(process.execPath, [inPackage('expo-constants', 'scripts/getAppConfig.js'), copy, copy], {
      env: {},
      stdio: 'pipe',
    });

    for (const [file, patterns] of Object.entries(EXPECTED)) {
      const text = await readFile(path.join(copy, file), 'utf8');
      patterns.forEach((pattern) => assert.ok(pattern.test(text), `${file} lacks ${pattern}.`));
    }
  } finally {
    await rm(copy, { recursive: true, force: true });
  }
  console.log('Native projects: the company’s key, build number, server and links, and scenes on iOS.');
}
