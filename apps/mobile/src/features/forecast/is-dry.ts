import { type Day, isFalling, rainLikelihood } from '@weather/core';

/** A source can give a rain symbol with a low chance. That is not called dry, so that the screen agrees with itself. */
export const isDry = ({
  precipProbMax,
  precipMm,
  weatherCode,
}: Pick<Day, 'precipProbMax' | 'precipMm' | 'weatherCode'>) =>
  rainLikelihood(precipProbMax, precipMm) === 'unlikely' && !isFalling(weatherCode);
