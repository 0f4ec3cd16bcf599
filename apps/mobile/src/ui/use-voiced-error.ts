import { useEffect } from 'react';
import { Platform } from 'react-native';
import { announce } from './announce';

/** Browsers voice an element with the alert role as it appears. Phones have to be told. */
export function useVoicedError(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS !== 'web') announce(message);
  }, [message]);
}
