import { type PropsWithChildren, useLayoutEffect, useRef } from 'react';
import { Platform, ScrollView } from 'react-native';
import { SCROLLER_TAB_INDEX } from '../../../ui/scroller-tab-index';
import { useDirection } from '../../../ui/ui-context';

interface Props {
  label: string;
  /** The strip goes back to `openAt` when this changes. */
  subject: string;
  /** Both from the start of the strip, whichever side that is. */
  openAt: number;
  furthest: number;
}

/** From the right, browsers count a scroll down from zero. Phones always count from the left. */
const fromTheRight = (offset: number, furthest: number) => (Platform.OS === 'web' ? -offset : furthest - offset);

export function HoursScroller({ label, subject, openAt, furthest, children }: PropsWithChildren<Props>) {
  const scroller = useRef<ScrollView>(null);
  const offset = Math.min(openAt, furthest);
  const x = useDirection() === 'rtl' ? fromTheRight(offset, furthest) : offset;
  const open = () => scroller.current?.scrollTo({ x, animated: false });

  // biome-ignore lint/correctness/useExhaustiveDependencies: two days can open at the same offset.
  useLayoutEffect(open, [subject, x]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="group"
      aria-label={label}
      tabIndex={SCROLLER_TAB_INDEX}
      // A phone cannot scroll to where its content has not yet been laid out.
      onContentSizeChange={Platform.OS === 'web' ? undefined : open}
    >
      {children}
    </ScrollView>
  );
}
