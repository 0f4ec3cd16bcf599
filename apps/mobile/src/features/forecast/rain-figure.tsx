import { type Day, isWet, rainLikelihood } from '@weather/core';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../state/language';
import { Text } from '../../ui/text';
import { GAP, known } from './wording';

/** Blue when rain is to be reckoned with, and grey otherwise. */
export function RainFigure({ rain }: { rain: Pick<Day, 'precipProbMax' | 'precipMm'> }) {
  const format = useFormatter();
  const { precipProbMax, precipMm } = rain;
  const standsOut = isWet(rainLikelihood(precipProbMax, precipMm));
  const chanceOrAmount = known(precipProbMax, format.percent) ?? known(precipMm, format.rain);
  return (
    <Text
      size="caption"
      weight={standsOut ? 'medium' : 'regular'}
      color={standsOut ? 'rain' : 'muted'}
      align="center"
      style={styles.tight}
    >
      {chanceOrAmount ?? GAP}
    </Text>
  );
}

// "0.4 mm" has to fit a day's column.
const styles = StyleSheet.create({ tight: { letterSpacing: -0.4 } });
