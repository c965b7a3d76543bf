import { Platform } from 'react-native';

/** Defines a suite only under the Jest preset of `platform`, which is 'ios' or 'android'. */
export function describeOnPlatform(platform, defineTests) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}
