import { StyleSheet } from 'react-native';
import { Text } from '../../ui/text';
import { useTextScale } from '../../ui/text-scale';
import { space, TYPE_SIZES } from '../../ui/theme';

const CLEARANCE = 5;

/** The room that a label needs above or below its point. */
export const labelRoomAt = (textScale: number) => TYPE_SIZES.body.lineHeight * textScale + CLEARANCE;

interface Props {
  text: string;
  y: number;
  side: 'above' | 'below';
}

/** A temperature that stands on a chart's line: a high above it, a low below. */
export function PointLabel({ text, y, side }: Props) {
  const room = labelRoomAt(useTextScale());
  const isAbove = side === 'above';
  return (
    <Text
      align="center"
      weight={isAbove ? 'bold' : 'regular'}
      color={isAbove ? 'text' : 'muted'}
      style={[styles.label, { top: isAbove ? y - room : y + CLEARANCE }]}
    >
      {text}
    </Text>
  );
}

// Wider than its column, so that "-25°" never breaks.
const styles = StyleSheet.create({
  label: { position: 'absolute', start: -space.sm, end: -space.sm, pointerEvents: 'none' },
});
