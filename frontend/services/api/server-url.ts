import Constants from 'expo-constants';

export function serverUrl(): string {
  const url = String(Constants.expoConfig?.extra?.serverUrl).replace(/\/$/, '');
  if (!__DEV__ && !url.startsWith('https://')) {
    throw new Error('A release build needs an https PUBLIC_URL');
  }
  return url;
}
