import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEV_SERVER_PORT = 8000;

/** Returns EXPO_PUBLIC_API_URL, else the dev server on the machine that serves the bundle. */
export function getDevApiUrl(): string {
  const metroHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  const hostname = metroHost?.replace(/:\d+$/, '') ?? 'localhost';
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEV_SERVER_PORT}`;
}
