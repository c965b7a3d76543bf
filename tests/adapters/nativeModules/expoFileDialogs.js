// The native halves of expo-sharing and expo-document-picker, after their Swift and Kotlin sources.
// They work on the in-memory file system that expo-file-system provides under jest-expo.

import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { createNativeError, installNativeModule } from './installNativeModule';

/** `document` is the `{ name, content }` that the user picks, or null for a cancel. */
export const dialogs = {};

beforeEach(() => {
  Object.assign(dialogs, { document: null, sharedItems: [], error: null });
  Paths.cache.list().forEach((entry) => entry.delete());
});

installNativeModule('ExpoSharing', {
  async shareAsync(uri, options) {
    if (dialogs.error) throw dialogs.error;
    if (!uri.startsWith('file:')) {
      throw createNativeError('ERR_SHARING_INVALID_ARGS', 'Only local file URLs are supported');
    }
    dialogs.sharedItems.push({ uri, ...options, bytes: [...(await new File(uri).bytes())] });
    return null;
  },
});

installNativeModule('ExpoDocumentPicker', {
  async getDocumentAsync({ copyToCacheDirectory }) {
    if (dialogs.error) throw dialogs.error;
    if (dialogs.document === null) return { canceled: true, assets: null };

    const { name, content } = dialogs.document;
    const copy = new File(Paths.cache, 'DocumentPicker', '6f1c2a90.json');
    if (copyToCacheDirectory) {
      copy.create({ intermediates: true });
      copy.write(content);
    }
    // An Android document provider need not report a size.
    const size = Platform.OS === 'ios' ? content.length : null;
    const asset = { uri: copy.uri, name, size, mimeType: 'application/octet-stream' };
    return { canceled: false, assets: [asset] };
  },
});
