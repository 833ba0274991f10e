import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { ApplicationInfo } from './application-info';

export function readExpoApplicationInfo(): ApplicationInfo {
  const config = Constants.expoConfig;
  return {
    version: config?.version ?? '0',
    storeUrl: Platform.OS === 'ios' ? config?.ios?.appStoreUrl : config?.android?.playStoreUrl,
    supportEmail: config?.extra?.supportEmail as string | undefined,
  };
}
