import type { PropsWithChildren } from 'react';
import { Toaster } from 'sonner';
import { useFont } from './text-scale';
import { radius, space, TOUCH_SIZE, useTheme } from './theme';
import { useDirection } from './ui-context';

export function PlatformRoot({ children }: PropsWithChildren) {
  const { fontFamily, fontSize } = useFont('body');
  const { colors } = useTheme();
  const direction = useDirection();
  const toastOptions = {
    style: {
      // sonner misplaces a right-to-left toaster on narrow screens, so only the toasts are turned.
      direction,
      fontFamily,
      fontSize,
      color: colors.text,
      background: colors.card,
      borderColor: colors.border,
      borderRadius: radius.control,
    },
    actionButtonStyle: {
      fontSize,
      minHeight: TOUCH_SIZE,
      marginInline: 'auto 0',
      paddingInline: space.lg,
      borderRadius: radius.pill,
    },
  };
  return (
    <>
      {children}
      <Toaster position="top-center" theme="system" dir="ltr" toastOptions={toastOptions} />
    </>
  );
}
