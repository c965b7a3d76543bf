// Fails unless the native projects request exactly the allow-list. docs/release.md gives the reason
// for each entry, and lists what Maven dependencies add, which only a Gradle build can show.

import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';
import {
  compareWithAllowList,
  listIosCapabilities,
  mergeAndroidPermissions,
} from './guards/permissions.mjs';
import { runExpo } from './runExpo.mjs';

const ALLOW_LIST = {
  android: [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
    'com.android.vending.BILLING',
  ],
  ios: [],
};

function readLibraryManifests() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  const manifestPaths = Object.keys(packages)
    .filter((directory) => directory.startsWith('node_modules/'))
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  const { readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest;
  return Promise.all(manifestPaths.map((manifestPath) => readAndroidManifestAsync(manifestPath)));
}

// Introspection runs the config plugins in memory and writes no native project.
const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
const { android, ios } = config._internal.modResults;

const requestedNames = {
  android: mergeAndroidPermissions(android.manifest, await readLibraryManifests()),
  ios: listIosCapabilities(ios),
};

for (const [platform, names] of Object.entries(requestedNames)) {
  console.log(`${platform}: ${names.length} requested`);
  for (const problem of compareWithAllowList(names, ALLOW_LIST[platform])) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}
