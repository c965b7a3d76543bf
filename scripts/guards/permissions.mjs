const PERMISSION_ELEMENTS = ['uses-permission', 'uses-permission-sdk-23'];

function listPermissionAttributes({ manifest }) {
  const elements = PERMISSION_ELEMENTS.flatMap((elementName) => manifest[elementName] ?? []);
  return elements.map((element) => element.$);
}

/**
 * Returns the permissions that remain after Gradle merges `libraryManifests` into `appManifest`.
 * Each manifest is in the xml2js format that Expo's config plugins use.
 */
export function mergeAndroidPermissions(appManifest, libraryManifests) {
  const blockedNames = listPermissionAttributes(appManifest)
    .filter((attributes) => attributes['tools:node'] === 'remove')
    .map((attributes) => attributes['android:name']);
  const declaredNames = [appManifest, ...libraryManifests]
    .flatMap(listPermissionAttributes)
    .map((attributes) => attributes['android:name']);
  return [...new Set(declaredNames)].filter((name) => !blockedNames.includes(name));
}

/** Returns the usage descriptions, background modes and entitlements of an iOS app. */
export function listIosCapabilities({ infoPlist, entitlements }) {
  const usageDescriptions = Object.keys(infoPlist).filter((key) =>
    key.includes('UsageDescription'),
  );
  const backgroundModes = infoPlist.UIBackgroundModes ?? [];
  return [
    ...usageDescriptions,
    ...backgroundModes.map((mode) => `UIBackgroundModes.${mode}`),
    ...Object.keys(entitlements),
  ];
}

/** Returns a message for each name that is in only one of the two lists. */
export function compareWithAllowList(names, allowedNames) {
  const unexpectedNames = names.filter((name) => !allowedNames.includes(name));
  const missingNames = allowedNames.filter((name) => !names.includes(name));
  return [
    ...unexpectedNames.map((name) => `${name} is requested but is not in the allow-list`),
    ...missingNames.map((name) => `${name} is in the allow-list but is not requested`),
  ];
}
