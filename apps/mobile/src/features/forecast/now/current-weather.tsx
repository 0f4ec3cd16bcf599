import type { Current } from '@weather/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Described } from '../../../ui/described';
import { Text } from '../../../ui/text';
import { useTextScale } from '../../../ui/text-scale';
import { space, TYPE_SIZES } from '../../../ui/theme';
import { GUTTER, useCardWidth, useHasLargeText } from '../../../ui/use-layout';
import { WeatherSymbol } from '../../../ui/weather-symbol';
import { known, useWording } from '../wording';
import { CurrentFigures } from './current-figures';

const SYMBOL_MAX_SIZE = 124;
/** What "-20°" and the margins leave is the symbol's. */
const TEMPERATURE_WIDTH = 195;

export function CurrentWeather({ current, outlook }: { current: Current; outlook: ReactNode }) {
  const { format, phrases, listed, temperature } = useWording();
  const spareWidth = Math.max(0, useCardWidth() - TEMPERATURE_WIDTH * useTextScale('display'));
  // The symbol reaches down beside the condition, unless large text needs that line's whole width.
  const isBesideCondition = !useHasLargeText();
  const symbolSize = Math.min(isBesideCondition ? SYMBOL_MAX_SIZE : TYPE_SIZES.display.lineHeight, spareWidth);
  const condition = format.condition(current.weatherCode, current.isDay);
  return (
    <View testID="current-weather" style={styles.card}>
      <View style={styles.headline}>
        <Described label={listed(phrases.now, known(current.tempC, format.temperature), condition)}>
          <View style={styles.symbol}>
            <WeatherSymbol code={current.weatherCode} night={!current.isDay} size={symbolSize} onSky />
          </View>
          <Text size="display" color="onSky" style={styles.temperature}>
            {temperature(current.tempC)}
          </Text>
          <Text size="heading" weight="medium" color="onSky" style={isBesideCondition && { paddingEnd: symbolSize }}>
            {condition}
          </Text>
        </Described>
        {outlook}
      </View>
      <CurrentFigures current={current} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: GUTTER },
  headline: { paddingHorizontal: space.sm },
  temperature: { letterSpacing: -0.03 * TYPE_SIZES.display.fontSize },
  symbol: { position: 'absolute', top: -space.xs, end: 0 },
});
