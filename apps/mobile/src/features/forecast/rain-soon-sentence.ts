import type { Formatter, RainSoon } from '@weather/core';
import type { ForecastPhrases } from '@weather/languages/en/interface/forecast';

export function rainSoonSentence(soon: RainSoon, format: Formatter, phrases: ForecastPhrases): string {
  const fall = soon.snow ? phrases.snow : phrases.rain;
  if ('inMinutes' in soon) return fall[soon.change](format.count(soon.inMinutes, phrases.minutes));
  return soon.change === 'dry' ? phrases.staysDry : fall.continues;
}
