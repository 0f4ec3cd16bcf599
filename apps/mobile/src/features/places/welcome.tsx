import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import Navigation from 'lucide-react-native/icons/navigation';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { usePhrases } from '../../state/language';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { MainRegion } from '../../ui/main-region';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { WeatherSymbol } from '../../ui/weather-symbol';
import { followMe } from './my-location';

const PARTLY_CLOUDY = 2;

/** Says what the location is for, before the system asks. Without one, the user goes on to search. */
export function Welcome({ onSearch }: { onSearch(): void }) {
  const dispatch = useAppDispatch();
  const { places } = usePhrases();
  const { skies } = useTheme();
  const isLocating = useAppSelector((state) => state.locationStatus.isLocating);

  async function follow() {
    if (!(await dispatch(followMe()))) onSearch();
  }

  return (
    <MainRegion style={styles.sky}>
      <LinearGradient colors={skies.clear} style={StyleSheet.absoluteFill} />
      <StatusBar style="light" />
      <ScrollView contentContainerStyle={styles.page}>
        <SafeAreaView style={styles.column}>
          <View style={styles.greeting}>
            <WeatherSymbol code={PARTLY_CLOUDY} size={176} onSky />
            <Text size="title" color="onSky" align="center" heading={1}>
              {places.welcome}
            </Text>
            <Text color="onSky" align="center">
              {places.whyLocation}
            </Text>
          </View>
          <Card>
            <View style={styles.promise}>
              <Icon icon={ShieldCheck} color="link" />
              <Text size="caption" color="muted" style={styles.promiseText}>
                {places.locationPrivacy}
              </Text>
            </View>
            <Button
              label={isLocating ? places.locating : places.useMyLocation}
              icon={Navigation}
              busy={isLocating}
              onPress={follow}
            />
            <Button label={places.search} icon={Search} variant="secondary" onPress={onSearch} />
          </Card>
        </SafeAreaView>
      </ScrollView>
    </MainRegion>
  );
}

const styles = StyleSheet.create({
  sky: { flex: 1 },
  page: { flexGrow: 1, alignItems: 'center' },
  column: { flexGrow: 1, width: '100%', maxWidth: 460, padding: space.lg },
  greeting: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
    paddingBottom: space.xxl,
  },
  promise: { flexDirection: 'row', gap: space.md, padding: space.xs, paddingBottom: space.sm },
  promiseText: { flex: 1 },
});
