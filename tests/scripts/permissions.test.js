import {
  compareWithAllowList,
  listIosCapabilities,
  mergeAndroidPermissions,
} from '../../scripts/guards/permissions.mjs';

const VIBRATE = { $: { 'android:name': 'VIBRATE' } };
const RECORD_AUDIO = { $: { 'android:name': 'RECORD_AUDIO' } };
const BLOCKED_RECORD_AUDIO = { $: { 'android:name': 'RECORD_AUDIO', 'tools:node': 'remove' } };

function createManifest(permissions) {
  return { manifest: { 'uses-permission': permissions } };
}

describe('mergeAndroidPermissions', () => {
  test.each([
    ["adds a library's permission", [VIBRATE], [RECORD_AUDIO], ['VIBRATE', 'RECORD_AUDIO']],
    ['lists a shared permission once', [VIBRATE], [VIBRATE], ['VIBRATE']],
    ['omits a permission that the app blocks', [BLOCKED_RECORD_AUDIO], [RECORD_AUDIO], []],
    ['accepts a library with no permissions', [VIBRATE], undefined, ['VIBRATE']],
  ])('%s', (description, appPermissions, libraryPermissions, expectedNames) => {
    const appManifest = createManifest(appPermissions);
    const libraryManifest = createManifest(libraryPermissions);

    expect(mergeAndroidPermissions(appManifest, [libraryManifest])).toEqual(expectedNames);
  });

  test('includes a permission that is declared for API level 23 and later', () => {
    const libraryManifest = { manifest: { 'uses-permission-sdk-23': [RECORD_AUDIO] } };

    expect(mergeAndroidPermissions(createManifest([]), [libraryManifest])).toEqual([
      'RECORD_AUDIO',
    ]);
  });
});

describe('listIosCapabilities', () => {
  test.each([
    [{ CFBundleName: 'Twenty Mil' }, []],
    [{ NSMicrophoneUsageDescription: 'Record audio' }, ['NSMicrophoneUsageDescription']],
    [{ UIBackgroundModes: ['audio'] }, ['UIBackgroundModes.audio']],
  ])('converts the Info.plist %j to %j', (infoPlist, expectedNames) => {
    expect(listIosCapabilities({ infoPlist, entitlements: {} })).toEqual(expectedNames);
  });

  test('lists an entitlement', () => {
    const entitlements = { 'aps-environment': 'development' };

    expect(listIosCapabilities({ infoPlist: {}, entitlements })).toEqual(['aps-environment']);
  });
});

describe('compareWithAllowList', () => {
  test('accepts the same names in another order', () => {
    expect(compareWithAllowList(['VIBRATE', 'INTERNET'], ['INTERNET', 'VIBRATE'])).toEqual([]);
  });

  test('reports a name that is not allowed', () => {
    expect(compareWithAllowList(['CAMERA'], [])).toEqual([
      'CAMERA is requested but is not in the allow-list',
    ]);
  });

  test('reports an allowed name that is no longer requested', () => {
    expect(compareWithAllowList([], ['BILLING'])).toEqual([
      'BILLING is in the allow-list but is not requested',
    ]);
  });
});
