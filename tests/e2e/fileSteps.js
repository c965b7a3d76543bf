import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { pressButton } from './preview';

/** Presses the Restore screen's button and answers the file dialog. `content` is text or bytes. */
export async function pickFile(page, content, name = 'twenty-mil-backup-2027-01-11.json') {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose (a|another) file/);
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

/** Presses a button that shares a file, and returns the bytes that the preview downloads. */
export async function downloadFile(page, buttonName) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await download).path());
}
