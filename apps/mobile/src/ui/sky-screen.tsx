import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCROLLER_TAB_INDEX } from './scroller-tab-index';
import { SkyTexture } from './sky-texture';
import { type Sky, useTheme } from './theme';
import { GUTTER, PAGE_MAX_WIDTH, useHasLargeText } from './use-layout';

interface Props {
  sky: Sky;
  header: ReactNode;
  /** Floats over the foot of the page, which scrolls clear of it. */
  floating?: ReactNode;
  isRefreshing: boolean;
  onRefresh(): void;
}

/** A dark sky fades early, so that dark cards stand out from it. */
const DARK_SKY_DEPTH = 0.4;

/** A page of cards on the sky. The header stays in view, unless large text needs the room. */
export function SkyScreen({ sky, header, floating, isRefreshing, onRefresh, children }: PropsWithChildren<Props>) {
  const { dark, colors, skies } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isHeaderPinned = !useHasLargeText();
  const isFocused = useIsFocused();
  const [floatingHeight, setFloatingHeight] = useState(0);
  const foot = Math.max(bottom, GUTTER);
  const clearance = GUTTER + floatingHeight + foot;
  return (
    <LinearGradient
      role="main"
      testID={`sky-${sky}`}
      colors={skies[sky]}
      locations={[0, dark ? DARK_SKY_DEPTH : 1]}
      style={styles.fill}
    >
      {isFocused && <StatusBar style="light" />}
      <SkyTexture sky={sky} />
      <View style={[styles.fill, { marginTop: top, marginLeft: left, marginRight: right }]}>
        {isHeaderPinned && <View style={styles.page}>{header}</View>}
        <ScrollView
          testID="sky-scroll"
          tabIndex={SCROLLER_TAB_INDEX}
          showsVerticalScrollIndicator={false}
          style={{ scrollPaddingBottom: clearance }}
          contentContainerStyle={[styles.page, { paddingBottom: clearance }]}
          refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} tintColor={colors.onSky} />}
        >
          {!isHeaderPinned && header}
          {children}
        </ScrollView>
        <View
          style={[styles.floating, { bottom: foot }]}
          onLayout={({ nativeEvent }) => setFloatingHeight(nativeEvent.layout.height)}
        >
          {floating}
        </View>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { width: '100%', maxWidth: PAGE_MAX_WIDTH, alignSelf: 'center', paddingHorizontal: GUTTER },
  floating: {
    position: 'absolute',
    width: '100%',
    maxWidth: PAGE_MAX_WIDTH / 2,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
});
