import { type Day, isWet, rainLikelihood } from '@weather/core';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../state/language';
import { Text } from '../../ui/text';
import { useFont } from '../../ui/text-scale';
import { GAP, known } from './wording';

const UNIT_SIZE = 0.8;

function Amount({ mm }: { mm: number }) {
  const text = useFormatter().rain(mm);
  const fontSize = useFont('caption').fontSize * UNIT_SIZE;
  const unitStart = text.search(/\D*$/);
  return (
    <>
      {text.slice(0, unitStart)}
      <Text style={{ fontSize }}>{text.slice(unitStart)}</Text>
    </>
  );
}

/** The chance, or else the amount. Blue when rain is to be reckoned with, and grey otherwise. */
export function RainFigure({ rain }: { rain: Pick<Day, 'precipProbMax' | 'precipMm'> }) {
  const format = useFormatter();
  const { precipProbMax, precipMm } = rain;
  const standsOut = isWet(rainLikelihood(precipProbMax, precipMm));
  const amount = precipMm === null ? GAP : <Amount mm={precipMm} />;
  return (
    <Text
      size="caption"
      weight={standsOut ? 'medium' : 'regular'}
      color={standsOut ? 'rain' : 'muted'}
      align="center"
      style={styles.tight}
    >
      {known(precipProbMax, format.percent) ?? amount}
    </Text>
  );
}

// "0.4 mm" has to fit a day's column.
const styles = StyleSheet.create({ tight: { letterSpacing: -0.4 } });
