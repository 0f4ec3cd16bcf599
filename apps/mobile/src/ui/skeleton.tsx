import { type DimensionValue, View, type ViewProps } from 'react-native';
import { space, useTheme } from './theme';
import { useUiLabels } from './ui-context';

interface Props {
  height: DimensionValue;
  width?: DimensionValue;
  radius?: number;
  onSky?: boolean;
}

/** Holds the room of something that is still loading. */
export function Skeleton({ height, width = '100%', radius = space.sm, onSky }: Props) {
  const { colors } = useTheme();
  return (
    <View style={{ height, width, borderRadius: radius, backgroundColor: onSky ? colors.skyPanel : colors.fill }} />
  );
}

/** Makes a group of skeletons one element for screen readers. */
export function Loading({ style, ...props }: ViewProps) {
  const { loading } = useUiLabels();
  return <View accessible role="progressbar" aria-label={loading} style={[{ gap: space.md }, style]} {...props} />;
}
