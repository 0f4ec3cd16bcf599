import type { Lang } from '@weather/core';
import type { Clip } from './clip';

interface Transcript {
  /** Empty when nothing was said. */
  text: string;
  lang: Lang;
}

export interface Transcriber {
  /** Detects the language. `fallbackLang` is assumed only when that gives one that we lack. */
  transcribe(clip: Clip, options: { fallbackLang: Lang; signal: AbortSignal }): Promise<Transcript>;
}
