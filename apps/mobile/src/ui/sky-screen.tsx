import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MainRegion } from './main-region';
import { SCROLLER_TAB_INDEX } from './scroller-tab-index';
import { SkyTexture } from './sky-texture';
import { type Sky, useTheme } from './theme';
import { GUTTER, PAGE_MAX_WIDTH, useHasLargeText, usePageMargin } from './use-layout';

interface Props {
  sky: Sky;
  /** The page starts again at its top when this changes. */
  subject: string;
  header: ReactNode;
  /** Floats over the foot of the page, which scrolls clear of it. */
  floating?: ReactNode;
  isRefreshing: boolean;
  onRefresh(): void;
}

/** A dark sky fades early, so that dark cards stand out from it. */
const DARK_SKY_DEPTH = 0.4;

/** A page of cards on the sky. The header stays in view, unless large text needs the room. */
export function SkyScreen(props: PropsWithChildren<Props>) {
  const { sky, subject, header, floating, isRefreshing, onRefresh, children } = props;
  const { dark, colors, skies } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isHeaderPinned = !useHasLargeText();
  const isFocused = useIsFocused();
  const [floatingHeight, setFloatingHeight] = useState(0);
  const page = [styles.page, { paddingHorizontal: usePageMargin() }];
  const foot = Math.max(bottom, GUTTER);
  const clearance = GUTTER + floatingHeight + foot;
  return (
    <MainRegion testID={`sky-${sky}`} style={styles.fill}>
      <LinearGradient colors={skies[sky]} locations={[0, dark ? DARK_SKY_DEPTH : 1]} style={StyleSheet.absoluteFill} />
      {isFocused && <StatusBar style="light" />}
      <SkyTexture sky={sky} />
      <View style={[styles.fill, { marginTop: top, marginLeft: left, marginRight: right }]}>
        {isHeaderPinned && <View style={page}>{header}</View>}
        <ScrollView
          key={subject}
          testID="sky-scroll"
          tabIndex={SCROLLER_TAB_INDEX}
          showsVerticalScrollIndicator={false}
          style={{ scrollPaddingBottom: clearance }}
          contentContainerStyle={[page, { paddingBottom: clearance }]}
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
    </MainRegion>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { width: '100%', maxWidth: PAGE_MAX_WIDTH, alignSelf: 'center' },
  floating: {
    position: 'absolute',
    width: '100%',
    maxWidth: PAGE_MAX_WIDTH / 2,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
});
