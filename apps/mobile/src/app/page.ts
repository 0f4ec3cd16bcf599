import type { Lang } from '@weather/core';
import { Platform } from 'react-native';

/** Screen readers and the choice of Chinese or Japanese letter forms follow it. */
export function setPageLanguage(lang: Lang): void {
  if (Platform.OS === 'web') document.documentElement.lang = lang;
}
