import type { Place } from '@weather/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Navigation from 'lucide-react-native/icons/navigation';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlaceName } from '../../state/active-place';
import { useNow } from '../../state/clock';
import { useForecast } from '../../state/weather';
import { dotted } from '../../ui/dotted';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { radius, space } from '../../ui/theme';
import { Title } from '../../ui/title';
import { Touchable } from '../../ui/touchable';
import { useHasLargeText } from '../../ui/use-layout';
import { fetchTimeOf } from './fetch-time';
import { useWording } from './wording';

/** Holds the line's height until there is something to say. */
const BLANK = '\u00a0';
const ICONS_WIDTH = 76;

function useProvenance(place: Place): string {
  const { format, phrases } = useWording();
  const { data: forecast } = useForecast(place);
  const now = useNow();
  if (!forecast) return BLANK;
  const { date, time } = fetchTimeOf(forecast, now, format);
  const altitude = place.near && forecast.altitudeM !== null && phrases.altitude(format.altitude(forecast.altitudeM));
  return dotted(altitude, phrases.updated(date ?? time), forecast.credit?.name);
}

interface Props {
  place: Place;
  onChangePlace(): void;
}

/** The place, and where and when its forecast is from. Children are the buttons at its end. */
export function PlaceHeader({ place, onChangePlace, children }: PropsWithChildren<Props>) {
  const { phrases, listed } = useWording();
  const name = usePlaceName()(place);
  const provenance = useProvenance(place);
  const isStacked = useHasLargeText();
  return (
    <View style={styles.header}>
      <View style={isStacked ? styles.stacked : styles.inLine}>
        <View role="heading" aria-level={1} style={styles.heading}>
          <Touchable aria-label={listed(name, phrases.changePlace)} onPress={onChangePlace} style={styles.place}>
            {place.source === 'gps' && <Icon icon={Navigation} size={15} color="onSky" filled />}
            <Title beside={ICONS_WIDTH} color="onSky" style={styles.name}>
              {name}
            </Title>
            <Icon icon={ChevronDown} color="onSky" />
          </Touchable>
        </View>
        <View style={styles.actions}>{children}</View>
      </View>
      <Text size="caption" color="onSky" style={styles.provenance}>
        {provenance}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.sm, paddingBottom: space.sm },
  inLine: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  stacked: { flexDirection: 'column-reverse' },
  heading: { flexDirection: 'row', flexShrink: 1 },
  place: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  name: { flexShrink: 1 },
  provenance: { marginTop: -space.xs, paddingHorizontal: space.sm, pointerEvents: 'none' },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.sm },
});
