import { pressButton } from './preview';

export function openSettings(page) {
  return pressButton(page, 'Settings');
}

export async function openSettingsRow(page, rowName) {
  await openSettings(page);
  await pressButton(page, rowName);
}
