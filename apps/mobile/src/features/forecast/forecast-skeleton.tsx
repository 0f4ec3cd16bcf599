import { FORECAST_DAYS } from '@weather/core';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card';
import { Loading, Skeleton } from '../../ui/skeleton';
import { radius, space } from '../../ui/theme';

const COLUMNS = Array.from({ length: FORECAST_DAYS }, (_, index) => index);

function ChartSkeleton() {
  return (
    <Card style={styles.chart}>
      {COLUMNS.map((column) => (
        <View key={column} style={styles.column}>
          <Skeleton height={28} />
          <Skeleton height={32} width={32} radius={radius.pill} />
          <Skeleton height={120} />
          <Skeleton height={20} />
        </View>
      ))}
    </Card>
  );
}

/** The shapes of the current weather, the week and the hours. */
export function ForecastSkeleton() {
  return (
    <Loading>
      <View style={styles.now}>
        <Skeleton onSky height={80} width={132} radius={radius.control} />
        <Skeleton onSky height={24} width="45%" />
        <Skeleton onSky height={20} width="80%" />
      </View>
      <Skeleton onSky height={62} radius={radius.card} />
      <ChartSkeleton />
      <ChartSkeleton />
    </Loading>
  );
}

const styles = StyleSheet.create({
  now: { gap: space.sm, paddingHorizontal: space.sm },
  chart: { flexDirection: 'row', gap: space.md },
  column: { flex: 1, alignItems: 'center', gap: space.md },
});
