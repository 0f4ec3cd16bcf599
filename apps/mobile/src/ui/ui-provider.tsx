import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { DirectedView } from './directed-view';
import { PlatformRoot } from './platform-root';
import { TextScaleContext } from './text-scale';
import { DARK, LIGHT, ThemeContext } from './theme';
import { type Direction, DirectionContext, LabelsContext, type UiLabels } from './ui-context';
import { useSystemTextScale } from './use-system-text-scale';

interface Props {
  direction: Direction;
  labels: UiLabels;
}

export function UiProvider({ direction, labels, children }: PropsWithChildren<Props>) {
  const theme = useColorScheme() === 'dark' ? DARK : LIGHT;
  const textScale = useSystemTextScale();
  return (
    <ThemeContext value={theme}>
      <TextScaleContext value={textScale}>
        <DirectionContext value={direction}>
          <LabelsContext value={labels}>
            <DirectedView direction={direction} style={{ flex: 1, backgroundColor: theme.colors.background }}>
              <PlatformRoot>{children}</PlatformRoot>
            </DirectedView>
          </LabelsContext>
        </DirectionContext>
      </TextScaleContext>
    </ThemeContext>
  );
}
