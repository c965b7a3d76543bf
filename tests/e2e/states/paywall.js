import { pressButton, pressControl } from '../preview';

const FRESH_INSTALL = { scenario: 'fresh-install' };
const EXPIRED = { scenario: 'training-day', entitlement: 'expired' };

const startTrial = (page) => pressButton(page, 'Start 3-day free trial');

export default [
  { name: 'paywall-trial', options: FRESH_INSTALL, expectedText: 'Start 3-day free trial' },
  {
    name: 'paywall-monthly',
    options: FRESH_INSTALL,
    prepareState: (page) => pressControl(page, 'radio', /^Monthly/),
    expectedText: '$5.99 a month, starting today.',
  },
  {
    name: 'paywall-slow',
    options: { ...FRESH_INSTALL, entitlement: 'slow' },
    expectedText: 'The store is slow to answer',
  },
  {
    name: 'paywall-offline',
    options: { ...FRESH_INSTALL, entitlement: 'offline' },
    expectedText: 'Connect once to verify your subscription.',
  },
  {
    name: 'paywall-prices-failed',
    options: { ...FRESH_INSTALL, offersRejection: 'unreachable' },
    expectedText: 'Prices did not load',
  },
  {
    name: 'paywall-restricted',
    options: { ...FRESH_INSTALL, offersRejection: 'refused' },
    expectedText: 'Purchases are not available',
  },
  {
    name: 'paywall-buying',
    options: { ...FRESH_INSTALL, storeDelayMs: 600_000 },
    prepareState: startTrial,
    expectedText: 'Waiting for the store',
  },
  {
    name: 'paywall-cancelled',
    options: { ...FRESH_INSTALL, storeRejection: 'cancelled' },
    prepareState: startTrial,
    expectedText: 'Purchase cancelled',
  },
  {
    name: 'paywall-refused',
    options: { ...FRESH_INSTALL, storeRejection: 'refused' },
    prepareState: startTrial,
    expectedText: 'That did not go through',
  },
  {
    name: 'paywall-pending',
    options: { ...FRESH_INSTALL, storeRejection: 'pending' },
    prepareState: startTrial,
    expectedText: 'Payment needs approval',
  },
  {
    name: 'paywall-nothing-to-restore',
    options: FRESH_INSTALL,
    prepareState: (page) => pressButton(page, 'Restore'),
    expectedText: 'Nothing to restore',
  },
  {
    name: 'paywall-restoring',
    options: { ...FRESH_INSTALL, storeDelayMs: 600_000 },
    prepareState: (page) => pressButton(page, 'Restore'),
    expectedText: 'Start 3-day free trial',
  },
  {
    name: 'paywall-restore-offline',
    options: { ...FRESH_INSTALL, entitlement: 'offline' },
    prepareState: (page) => pressButton(page, 'Restore'),
    expectedText: 'Could not reach the store',
  },
  {
    name: 'paywall-unreachable',
    options: { ...FRESH_INSTALL, storeRejection: 'unreachable' },
    prepareState: startTrial,
    expectedText: 'If you already paid',
  },
  { name: 'paywall-expired', options: EXPIRED, expectedText: 'starting today' },
  {
    name: 'legal-terms',
    options: FRESH_INSTALL,
    prepareState: (page) => pressButton(page, 'Terms'),
    expectedText: 'In plain words',
  },
  {
    name: 'legal-privacy',
    options: FRESH_INSTALL,
    prepareState: (page) => pressButton(page, 'Privacy'),
    expectedText: 'We collect nothing',
  },
];
