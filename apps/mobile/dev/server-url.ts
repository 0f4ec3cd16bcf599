import Constants from 'expo-constants';
import { Platform } from 'react-native';

declare const process: { env: { EXPO_PUBLIC_API_PORT?: string } };

const loadedFrom = Platform.OS === 'web' ? window.location.href : `http://${Constants.expoConfig?.hostUri}`;

export const devServerUrl = `http://${new URL(loadedFrom).hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
