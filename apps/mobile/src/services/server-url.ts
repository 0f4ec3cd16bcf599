import Constants from 'expo-constants';

/** The `PUBLIC_URL` that the app was built with. */
export const serverUrl: string = Constants.expoConfig?.extra?.publicUrl;
