import { hide, preventAutoHideAsync } from 'expo-splash-screen';

export const splash = { keepVisible: preventAutoHideAsync, hide };
