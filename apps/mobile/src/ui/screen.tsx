import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Columns } from './columns';
import { KeyboardAvoidingView } from './keyboard';
import { MainRegion } from './main-region';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { SCROLLER_TAB_INDEX } from './scroller-tab-index';
import { makeStyles, space } from './theme';
import { PAGE_MAX_WIDTH, useIsWide } from './use-layout';

interface Props extends ScreenHeaderProps {
  /** Stays in view above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False for a screen that brings its own list. */
  scroll?: boolean;
  /** True where the content holds no control, so that a keyboard can still scroll it. */
  textOnly?: boolean;
  /** Sets the children in two columns where those fit. */
  columns?: boolean;
}

const COLUMN_WIDTH = 640;

export function Screen({ footer, scroll = true, textOnly, columns, children, ...header }: PropsWithChildren<Props>) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const column = [styles.column, useIsWide() && columns && styles.wide];
  const scrollsUnderHomeBar = scroll && !footer;
  const paddingBottom = scrollsUnderHomeBar ? 0 : bottom;
  return (
    <MainRegion style={[styles.screen, { paddingLeft: left, paddingRight: right, paddingBottom }]}>
      <StatusBar style="auto" />
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: top }]}>
        <View style={column}>
          <ScreenHeader {...header} />
        </View>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={textOnly ? SCROLLER_TAB_INDEX : undefined}
            contentContainerStyle={{ paddingBottom: bottom - paddingBottom }}
          >
            <View style={[column, styles.content]}>
              {columns ? <Columns gap={space.lg}>{children}</Columns> : children}
            </View>
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
        {footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </MainRegion>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  wide: { maxWidth: PAGE_MAX_WIDTH },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
