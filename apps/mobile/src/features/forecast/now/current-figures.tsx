import type { Current } from '@weather/core';
import type { PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Described } from '../../../ui/described';
import { dotted } from '../../../ui/dotted';
import { Text } from '../../../ui/text';
import { makeStyles, radius, space } from '../../../ui/theme';
import { useHasLargeText } from '../../../ui/use-layout';
import { WindArrow } from '../../../ui/wind-arrow';
import { GAP, known, useWording } from '../wording';

interface FigureProps {
  name: string;
  label: string;
  style?: StyleProp<ViewStyle>;
}

function Figure({ name, label, style, children }: PropsWithChildren<FigureProps>) {
  const styles = useStyles();
  return (
    <Described label={label} style={[styles.figure, style]}>
      <Text size="caption" color="onSky" align="center">
        {name}
      </Text>
      <View style={styles.value}>{children}</View>
    </Described>
  );
}

const Value = ({ text = GAP }: { text: string | undefined }) => (
  <Text size="heading" color="onSky">
    {text}
  </Text>
);

const PlainFigure = ({ name, text }: { name: string; text: string | undefined }) => (
  <Figure name={name} label={`${name} ${text ?? GAP}`}>
    <Value text={text} />
  </Figure>
);

function WindFigure({ current }: { current: Current }) {
  const styles = useStyles();
  const { format, phrases, listed, describeWind } = useWording();
  const { beaufort, windDirDeg, windKmh } = current;
  if (beaufort === null) return <PlainFigure name={phrases.wind} text={undefined} />;

  const name = format.beaufortName(beaufort);
  const speed = known(windKmh, format.speed);
  return (
    <Figure name={name} label={listed(name, describeWind(current), speed)} style={styles.shrinking}>
      {beaufort > 0 && windDirDeg !== null && <WindArrow fromDeg={windDirDeg} size={16} color="onSky" />}
      <Value text={format.number(beaufort)} />
      <Text size="caption" color="onSky" align="center" style={styles.unit}>
        {dotted(format.terms.beaufortUnit, speed)}
      </Text>
    </Figure>
  );
}

export function CurrentFigures({ current }: { current: Current }) {
  const styles = useStyles();
  const { format, phrases } = useWording();
  const isStacked = useHasLargeText();
  return (
    <View style={[styles.panel, !isStacked && styles.inLine]}>
      <PlainFigure name={phrases.feelsLike} text={known(current.feelsLikeC, format.temperature)} />
      <View style={styles.divider} />
      <WindFigure current={current} />
      <View style={styles.divider} />
      <PlainFigure name={phrases.humidity} text={known(current.humidity, format.percent)} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    gap: space.xs,
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.skyLine,
    borderRadius: radius.card,
    backgroundColor: colors.skyPanel,
  },
  inLine: { flexDirection: 'row' },
  divider: { minWidth: 1, minHeight: 1, margin: 2, backgroundColor: colors.skyLine },
  figure: { flexGrow: 1 },
  shrinking: { flexShrink: 1 },
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.xs,
  },
  unit: { flexShrink: 1, paddingTop: space.xs },
}));
