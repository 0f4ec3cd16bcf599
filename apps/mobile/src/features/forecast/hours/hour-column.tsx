import { dateOfRow, type LocalDate, speedIn } from '@weather/core';
import { View } from 'react-native';
import { Described } from '../../../ui/described';
import { Text } from '../../../ui/text';
import { makeStyles, space } from '../../../ui/theme';
import { WeatherSymbol } from '../../../ui/weather-symbol';
import { PointLabel } from '../point-label';
import { RainFigure } from '../rain-figure';
import { WindForce } from '../wind-force';
import { GAP, known, useWording } from '../wording';
import { type Bands, HOUR_SYMBOL_SIZE, type HourColumnLayout, isSpan, rainBarOf } from './hours-layout';

interface Props extends HourColumnLayout {
  bands: Bands;
  /** The day that the card is about. A row past its end names its own. */
  date: LocalDate;
  opensNextDay: boolean;
}

export function HourColumn({ row, figures, width, y, bands, date, opensNextDay }: Props) {
  const styles = useStyles();
  const { format, phrases, listed, named, describe, span, endTime, temperature } = useWording();
  const ownDate = dateOfRow(row);
  const label = listed(
    ownDate === date ? undefined : format.weekday(ownDate),
    isSpan(row) ? span([row]) : format.time(row.time),
    describe({ ...figures, weatherCode: row.weatherCode }),
    named(phrases.gusts, row.gustKmh, format.speed),
    named(phrases.humidity, row.humidity, format.percent),
  );
  const showsWeekday = opensNextDay && !isSpan(row);
  return (
    <Described testID="hour" label={label} style={{ width }}>
      <Text
        size="caption"
        align="center"
        color={showsWeekday ? 'text' : 'muted'}
        weight={showsWeekday ? 'bold' : 'regular'}
        style={{ height: bands.time }}
      >
        {showsWeekday ? format.shortWeekday(ownDate) : format.time(row.time)}
        {isSpan(row) && `–\n${endTime(row)}`}
      </Text>
      <View style={[styles.centred, { height: bands.symbol }]}>
        <WeatherSymbol code={row.weatherCode} night={!row.isDay} size={HOUR_SYMBOL_SIZE} />
      </View>
      <View style={{ height: bands.temperature }}>
        <PointLabel side="above" y={y ?? bands.temperature / 2} text={temperature(figures.maxC)} />
        {y !== null && figures.minC !== figures.maxC && (
          <PointLabel side="below" y={y} text={temperature(figures.minC)} />
        )}
      </View>
      <View style={[styles.rain, { height: bands.rain }]}>
        <View style={[styles.bar, { height: rainBarOf(row) }]} />
        <RainFigure rain={figures} />
      </View>
      <View style={[styles.centred, { height: bands.wind }]}>
        <WindForce force={figures.beaufort} fromDeg={row.windDirDeg} />
      </View>
      <MinorFigure
        height={bands.gusts}
        text={known(row.gustKmh, (kmh) => format.number(speedIn(format.measures.windUnit, kmh)))}
      />
      <MinorFigure height={bands.humidity} text={known(row.humidity, format.percent)} />
    </Described>
  );
}

function MinorFigure({ height, text = GAP }: { height: number; text: string | undefined }) {
  return (
    <Text size="caption" color="muted" align="center" style={{ height, paddingTop: space.xs }}>
      {text}
    </Text>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  centred: { alignItems: 'center', justifyContent: 'center' },
  rain: { justifyContent: 'flex-end', gap: 2 },
  bar: {
    marginHorizontal: space.md,
    borderTopLeftRadius: space.xs,
    borderTopRightRadius: space.xs,
    backgroundColor: colors.rainBar,
  },
}));
