import backup from '../../fixtures/version-1.json';
import { pickFile } from '../fileSteps';
import { pressButton } from '../preview';
import { openSettingsRow } from '../settingsSteps';

const BACKUP_TEXT = JSON.stringify(backup);

async function pickFromSettings(page, content) {
  await openSettingsRow(page, /^Restore a backup/);
  await pickFile(page, content);
}

export default [
  {
    name: 'backup-six-months',
    options: { scenario: 'six-months' },
    prepareState: (page) => openSettingsRow(page, /^Back up and export/),
    expectedText: 'Your whole log in one file',
  },
  {
    name: 'backup-new-plan',
    options: { scenario: 'new-plan' },
    prepareState: (page) => openSettingsRow(page, /^Back up and export/),
    expectedText: 'None logged yet',
  },
  {
    name: 'restore-start',
    options: { scenario: 'training-day' },
    prepareState: (page) => openSettingsRow(page, /^Restore a backup/),
    expectedText: 'Pick up where you left off',
  },
  {
    name: 'restore-preview',
    options: { scenario: 'one-month', dayOffset: 10 },
    prepareState: (page) => pickFromSettings(page, BACKUP_TEXT),
    expectedText: 'This phone has newer entries',
  },
  {
    name: 'restore-new-phone',
    options: { scenario: 'subscribed' },
    async prepareState(page) {
      await pressButton(page, 'Restore a backup');
      await pickFile(page, BACKUP_TEXT);
    },
    expectedText: 'Loads in this backup',
  },
  {
    name: 'restore-confirmation',
    options: { scenario: 'training-day' },
    async prepareState(page) {
      await pickFromSettings(page, BACKUP_TEXT);
      await pressButton(page, 'Restore this backup');
    },
    expectedText: 'Replace everything?',
  },
  {
    name: 'restore-truncated',
    options: { scenario: 'training-day' },
    prepareState: (page) => pickFromSettings(page, BACKUP_TEXT.slice(0, 500)),
    expectedText: 'This file is incomplete',
  },
  {
    name: 'restore-invalid-record',
    options: { scenario: 'training-day' },
    prepareState: (page) => pickFromSettings(page, BACKUP_TEXT.replace('"rpe":6', '"rpe":11')),
    expectedText: 'This backup is damaged',
  },
  {
    name: 'delete-data-subscribed',
    options: { scenario: 'six-months' },
    prepareState: (page) => openSettingsRow(page, /^Delete all data/),
    expectedText: 'Back up first',
  },
  {
    name: 'delete-data-expired',
    options: { scenario: 'one-month', entitlement: 'expired' },
    prepareState: (page) => pressButton(page, 'Delete all data'),
    expectedText: 'This does not stop billing',
  },
  {
    name: 'delete-data-confirmation',
    options: { scenario: 'one-month' },
    async prepareState(page) {
      await openSettingsRow(page, /^Delete all data/);
      await pressButton(page, 'Delete all data');
    },
    expectedText: 'Delete everything?',
  },
  {
    name: 'recovery-unreadable',
    options: { databaseFault: 'open' },
    expectedText: 'Your log did not open',
  },
  {
    name: 'recovery-start-again',
    options: { databaseFault: 'open' },
    prepareState: (page) => pressButton(page, 'Start again'),
    expectedText: 'Erase your log?',
  },
  {
    name: 'recovery-newer-version',
    options: { databaseFault: 'newer-version' },
    expectedText: 'Update Twenty Mil',
  },
  {
    name: 'recovery-render-error',
    options: { scenario: 'training-day', renderFault: 'time-picker' },
    prepareState: (page) => openSettingsRow(page, /^Check-in reminder/),
    expectedText: 'Something went wrong',
  },
];
