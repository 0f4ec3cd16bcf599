import { type Day, isFalling, rainLikelihood } from '@weather/core';

/** Thunder and ice keep their symbol at any chance, and what has such a symbol is not called dry. */
export const isDry = ({
  precipProbMax,
  precipMm,
  weatherCode,
}: Pick<Day, 'precipProbMax' | 'precipMm' | 'weatherCode'>) =>
  rainLikelihood(precipProbMax, precipMm) === 'unlikely' && !isFalling(weatherCode);
