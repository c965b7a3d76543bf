import { dialogs } from './nativeModules/expoFileDialogs';
import { Directory, File, Paths } from 'expo-file-system';
import { files } from '../../adapters/files';
import { parseBackup } from '../../services/backupFormat';
import { createBackupText } from '../helpers/backups';

const CSV_FILE = { fileName: 'log.csv', mimeType: 'text/csv', text: 'abc' };
const DOCUMENT = { name: 'backup.json', content: '{}' };

afterEach(() => jest.restoreAllMocks());

function listCacheEntryNames() {
  return Paths.cache.list().map((entry) => entry.name);
}

describe('shareFile', () => {
  test('shares a cached file under its name and MIME type', async () => {
    await files.shareFile(CSV_FILE);

    expect(dialogs.sharedItems).toMatchObject([
      { uri: `${Paths.cache.uri}Exports/log.csv`, mimeType: 'text/csv' },
    ]);
  });

  test('writes UTF-8 and keeps a byte-order mark', async () => {
    await files.shareFile({ ...CSV_FILE, text: '\uFEFFé' });

    expect(dialogs.sharedItems[0].bytes).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
  });

  test('replaces an earlier file of the same name', async () => {
    await files.shareFile(CSV_FILE);

    await files.shareFile({ ...CSV_FILE, text: 'z' });

    expect(dialogs.sharedItems[1].bytes).toEqual([0x7a]);
  });

  test('keeps the file for the receiving app after the sheet closes', async () => {
    await files.shareFile(CSV_FILE);

    expect(new File(dialogs.sharedItems[0].uri).exists).toBe(true);
  });

  test('shares nothing when the file cannot be written', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('ENOSPC (No space left on device)');
    });

    await expect(files.shareFile(CSV_FILE)).rejects.toThrow('ENOSPC');

    expect(dialogs.sharedItems).toEqual([]);
  });

  test('rejects when the sheet cannot open', async () => {
    dialogs.error = new Error('Failed to share the file');

    await expect(files.shareFile(CSV_FILE)).rejects.toThrow('Failed to share the file');
  });
});

describe('pickFile', () => {
  test('returns null after a cancel', async () => {
    expect(await files.pickFile()).toBeNull();
  });

  test("returns the document's own name and its size", async () => {
    dialogs.document = DOCUMENT;

    expect(await files.pickFile()).toMatchObject({ fileName: 'backup.json', sizeBytes: 2 });
  });

  test("reads bytes that Expo's TextDecoder turns into a backup", async () => {
    dialogs.document = { ...DOCUMENT, content: `\uFEFF${createBackupText()}` };
    const file = await files.pickFile();

    const { records } = parseBackup(await file.readBytes());

    expect(records.Session[0].note).toBe('Séance à Céüse, “solid” 💪\nSecond line');
  });

  test('deletes the cached copy on request', async () => {
    dialogs.document = DOCUMENT;
    const file = await files.pickFile();

    await file.deleteCopy();

    expect(new Directory(Paths.cache, 'DocumentPicker').list()).toEqual([]);
  });

  test('rejects when the document cannot be copied', async () => {
    dialogs.error = new Error('Failed to read the selected document');

    await expect(files.pickFile()).rejects.toThrow('Failed to read the selected document');
  });
});

describe('deleteCachedFiles', () => {
  test('deletes exported and imported files', async () => {
    dialogs.document = DOCUMENT;
    await files.pickFile();
    await files.shareFile(CSV_FILE);

    await files.deleteCachedFiles();

    expect(listCacheEntryNames()).toEqual([]);
  });

  test('keeps the cached files of other libraries', async () => {
    new File(Paths.cache, 'font.ttf').create();

    await files.deleteCachedFiles();

    expect(listCacheEntryNames()).toEqual(['font.ttf']);
  });

  test('rejects when a directory cannot be deleted', async () => {
    await files.shareFile(CSV_FILE);
    jest.spyOn(Directory.prototype, 'delete').mockImplementation(() => {
      throw new Error('Unable to delete file or directory');
    });

    await expect(files.deleteCachedFiles()).rejects.toThrow('Unable to delete');
  });
});
