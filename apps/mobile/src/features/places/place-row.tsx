import { currentAt, type Place } from '@weather/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../state/clock';
import { useFormatter } from '../../state/language';
import { useForecast } from '../../state/weather';
import { Icon, type IconType } from '../../ui/icon';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { WeatherSymbol } from '../../ui/weather-symbol';

interface Props {
  place: Place;
  title: string;
  subtitle: string;
  icon?: IconType;
  isActive: boolean;
  onPress(): void;
  trailing: ReactNode;
}

/** A place with its present temperature and symbol. */
export function PlaceRow({ place, title, subtitle, icon, isActive, onPress, trailing }: Props) {
  const format = useFormatter();
  const { colors } = useTheme();
  const { data, failure } = useForecast(place);
  const now = useNow();
  const current = data && currentAt(data, now);
  const temperature = current?.tempC == null ? undefined : format.temperature(current.tempC);
  const condition = current && format.condition(current.weatherCode, current.isDay);

  return (
    <View style={[styles.row, isActive && { backgroundColor: colors.selected }]}>
      <Touchable
        aria-label={[title, subtitle, temperature, condition].filter(Boolean).join(', ')}
        aria-current={isActive}
        onPress={onPress}
        style={styles.main}
      >
        <View style={styles.names}>
          <View style={styles.line}>
            {icon && <Icon icon={icon} size={14} color="link" filled />}
            <Text weight="medium" style={styles.title}>
              {title}
            </Text>
          </View>
          <Text size="caption" color="muted">
            {subtitle}
          </Text>
        </View>
        {!data && !failure && <Skeleton width={88} height={30} />}
        {current && (
          <View style={styles.line}>
            <WeatherSymbol code={current.weatherCode} night={!current.isDay} size={36} />
            <Text size="title" weight="regular" align="end" style={styles.temperature}>
              {temperature}
            </Text>
          </View>
        )}
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.sm },
  main: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingStart: space.lg,
    paddingEnd: space.xs,
    paddingVertical: space.md,
  },
  names: { flexGrow: 1, flexBasis: '50%' },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flexShrink: 1 },
  temperature: { minWidth: 44 },
});
