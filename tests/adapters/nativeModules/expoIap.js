import './expoNetwork';
import { setImmediate } from 'node:timers/promises';
import { Platform } from 'react-native';
import { installAppStore } from './appStore';
import { installPlayBilling } from './playBilling';
import { resetStore } from './storeState';

export { addPurchase, store } from './storeState';

export const reportPurchase = Platform.OS === 'ios' ? installAppStore() : installPlayBilling();

/** Waits for native calls that the adapter starts without awaiting them. */
export const waitForNativeCalls = () => setImmediate();

beforeEach(resetStore);
afterEach(waitForNativeCalls);
