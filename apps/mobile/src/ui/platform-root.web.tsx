import type { PropsWithChildren } from 'react';
import { Toaster } from 'sonner';
import { useFont } from './text-scale';
import { radius, space, TOUCH_SIZE, useTheme } from './theme';
import { useDirection } from './ui-context';

export function PlatformRoot({ children }: PropsWithChildren) {
  const { fontFamily, fontSize } = useFont('body');
  const { colors } = useTheme();
  const toastOptions = {
    style: {
      fontFamily,
      fontSize,
      color: colors.text,
      background: colors.card,
      borderColor: colors.border,
      borderRadius: radius.control,
    },
    actionButtonStyle: { fontSize, minHeight: TOUCH_SIZE, paddingInline: space.lg, borderRadius: radius.pill },
  };
  return (
    <>
      {children}
      <Toaster position="top-center" theme="system" dir={useDirection()} toastOptions={toastOptions} />
    </>
  );
}
