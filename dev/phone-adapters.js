import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { createFakeBilling } from './fakes/billing';
import { createFakePush } from './fakes/push';
import { getDevServerUrl } from './server-url';
import { createNativeAdapters } from '../client/src/adapters';

export function createAdapters() {
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  const apiUrl = getDevServerUrl(hostname);
  return {
    ...createNativeAdapters(apiUrl),
    billing: createFakeBilling(AsyncStorage),
    push: createFakePush(apiUrl),
  };
}
