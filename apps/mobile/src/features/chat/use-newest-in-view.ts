import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';

const SLACK = 40;

/**
 * Keeps the newest exchange in view as replies arrive and the keyboard opens, unless the reader has scrolled back.
 * One that is taller than the list is shown from its start, where the verdict is.
 */
export function useNewestInView() {
  const ref = useRef<ScrollView>(null);
  const list = useRef({ height: 0, contentHeight: 0, newestHeight: 0, isFollowing: true }).current;
  const restingOffset = () => Math.max(0, list.contentHeight - Math.max(list.height, list.newestHeight));

  function follow(changes: Partial<typeof list>) {
    Object.assign(list, changes);
    if (list.isFollowing) ref.current?.scrollTo({ y: restingOffset(), animated: false });
  }

  const listProps = {
    onLayout: ({ nativeEvent }) => follow({ height: nativeEvent.layout.height }),
    onContentSizeChange: (_, contentHeight) => follow({ contentHeight, isFollowing: true }),
    onScroll({ nativeEvent }) {
      list.isFollowing = nativeEvent.contentOffset.y >= restingOffset() - SLACK;
    },
    scrollEventThrottle: 100,
  } satisfies ScrollViewProps;

  const onNewestLayout = ({ nativeEvent }: LayoutChangeEvent) =>
    follow({ newestHeight: nativeEvent.layout.height, isFollowing: true });

  return { listProps: { ...listProps, ref }, onNewestLayout };
}
