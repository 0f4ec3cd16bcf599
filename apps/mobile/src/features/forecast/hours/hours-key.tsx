import Droplet from 'lucide-react-native/icons/droplet';
import Flag from 'lucide-react-native/icons/flag';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Wind from 'lucide-react-native/icons/wind';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { makeStyles, space } from '../../../ui/theme';
import { useWording } from '../wording';
import type { Bands } from './hours-layout';

export const MARGIN_WIDTH = 34;
const ICON_SIZE = 14;
const ICONS = { rain: Umbrella, wind: Flag, gusts: Wind, humidity: Droplet };
const BANDS = ['rain', 'wind', 'gusts', 'humidity'] as const;

/** An icon at the start of each band of figures, which stays put while the hours scroll. */
export function HoursMargin({ bands }: { bands: Bands }) {
  const styles = useStyles();
  return (
    <View style={[styles.margin, { paddingTop: bands.time + bands.symbol + bands.temperature }]}>
      {BANDS.map((band) => (
        <View key={band} style={[styles.mark, { height: bands[band] }, band === 'rain' && styles.atFoot]}>
          <Icon icon={ICONS[band]} size={ICON_SIZE} />
        </View>
      ))}
    </View>
  );
}

/** What the margin's icons mean. Screen readers skip it, since each hour names its figures. */
export const HoursKey = memo(function HoursKey() {
  const styles = useStyles();
  const { format, phrases } = useWording();
  const speedUnit = format.terms.writtenUnits[format.measures.windUnit].replace('#', '').trim();
  const entries = [
    { icon: ICONS.wind, name: `${phrases.wind} (${format.terms.beaufortUnit})` },
    { icon: ICONS.gusts, name: `${phrases.gusts} (${speedUnit})` },
    { icon: ICONS.humidity, name: phrases.humidity },
  ];
  return (
    <View aria-hidden style={styles.key}>
      {entries.map(({ icon, name }) => (
        <View key={name} style={styles.entry}>
          <Icon icon={icon} size={ICON_SIZE} />
          <Text size="caption" color="muted" style={styles.name}>
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  margin: { width: MARGIN_WIDTH, paddingStart: space.lg },
  mark: { justifyContent: 'center' },
  atFoot: { justifyContent: 'flex-end', paddingBottom: 2 },
  key: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    marginTop: space.sm,
    marginHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs, flexShrink: 1 },
  name: { flexShrink: 1 },
}));
