import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

function focusTitle(screen: HTMLElement) {
  const title = screen.querySelector('h1');
  if (!title) return;
  title.tabIndex = -1;
  title.style.outline = 'none';
  title.focus({ preventScroll: true });
}

function takeFocusWhenShown(screen: HTMLElement) {
  let lastUsed: HTMLElement | undefined;
  screen.addEventListener('focusin', ({ target }) => {
    lastUsed = target as HTMLElement;
  });
  const observer = new IntersectionObserver((changes) => {
    if (!changes.at(-1)?.isIntersecting || screen.contains(document.activeElement)) return;
    if (lastUsed?.isConnected) lastUsed.focus({ preventScroll: true });
    else focusTitle(screen);
  });
  observer.observe(screen);
  return () => observer.disconnect();
}

/** A screen's outermost view. It opens with the focus on its title, and going back to it returns to the last control. */
export function MainRegion(props: ViewProps) {
  const region = useRef<View & HTMLElement>(null);
  useLayoutEffect(() => (region.current ? takeFocusWhenShown(region.current) : undefined), []);
  return <View ref={region} role="main" {...props} />;
}
