import { pressButton } from './renderApp';

/** Opens a row of Settings from Today. */
export async function openSettingsRow(name) {
  await pressButton('Settings');
  await pressButton(name);
}

/** Picks a file on the Restore screen. `options` are those of `setPickedFile`. */
export async function chooseFile(context, content, options) {
  context.files.setPickedFile(content, options);
  await pressButton(/^Choose (a|another) file/);
}

/** Restores the picked backup over existing data. */
export async function confirmRestore() {
  await pressButton('Restore this backup');
  await pressButton('Replace my data');
}

/** Deletes all data from the Delete all data screen. */
export async function confirmDeletion() {
  await pressButton('Delete all data');
  await pressButton('Delete everything');
}
