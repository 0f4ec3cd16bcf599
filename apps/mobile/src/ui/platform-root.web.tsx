import { type ComponentType, type PropsWithChildren, useEffect, useState } from 'react';
import type { ToasterProps } from 'sonner';
import { awaitToaster } from './sonner.web';
import { useFont } from './text-scale';
import { radius, space, TOUCH_SIZE, useTheme } from './theme';
import { TOAST_TOP } from './toast';
import { useDirection } from './ui-context';
import { useHasLargeText } from './use-layout';

const WHOLE_KOREAN_WORDS = ':lang(ko) { word-break: keep-all }';
const HYPHENS_IN_LONG_WORDS = 'main { hyphens: auto; hyphenate-limit-chars: 12 }';

export function PlatformRoot({ children }: PropsWithChildren) {
  const { fontFamily, fontSize } = useFont('body');
  const { colors } = useTheme();
  const direction = useDirection();
  const hasLargeText = useHasLargeText();
  const [Toaster, setToaster] = useState<ComponentType<ToasterProps>>();
  useEffect(() => awaitToaster((loaded) => setToaster(() => loaded)), []);

  const offset = { top: TOAST_TOP };
  const toastOptions = {
    style: {
      // sonner misplaces a right-to-left toaster on narrow screens, so only the toasts are turned.
      direction,
      fontFamily,
      fontSize,
      gap: space.md,
      // Inverted, or it would pass for part of the card that it covers.
      color: colors.card,
      background: colors.text,
      borderColor: colors.text,
      borderRadius: radius.control,
    },
    actionButtonStyle: {
      fontFamily,
      fontSize,
      minHeight: TOUCH_SIZE,
      marginInline: 'auto 0',
      paddingInline: space.lg,
      borderRadius: radius.pill,
    },
  };
  return (
    <>
      <style>{WHOLE_KOREAN_WORDS}</style>
      {hasLargeText && <style>{HYPHENS_IN_LONG_WORDS}</style>}
      {children}
      {Toaster && (
        <Toaster
          position="top-center"
          offset={offset}
          mobileOffset={offset}
          theme="system"
          invert
          dir="ltr"
          toastOptions={toastOptions}
        />
      )}
    </>
  );
}
