// The native side of expo-network 57: NetworkModule.swift and NetworkModule.kt.

import { Platform } from 'react-native';
import { installNativeModule } from './installNativeModule';
import { store } from './storeState';

installNativeModule('ExpoNetwork', {
  async getNetworkStateAsync() {
    const isConnected = store.isOnline || store.isBehindCaptivePortal;
    // Android validates internet access. iOS only repeats `isConnected`.
    const isInternetReachable = Platform.OS === 'ios' ? isConnected : store.isOnline;
    return { type: isConnected ? 'WIFI' : 'NONE', isConnected, isInternetReachable };
  },
});
