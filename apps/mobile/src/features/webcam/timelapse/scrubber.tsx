import Slider from '@react-native-community/slider';
import { TOUCH_SIZE, useTheme } from '../../../ui/theme';
import type { ScrubberProps } from './scrubber-props';

export function Scrubber({ label, position, last, valueText, onSeek }: ScrubberProps) {
  const { colors } = useTheme();
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={position}
      maximumValue={last}
      step={1}
      tapToSeek
      onSlidingStart={onSeek}
      onValueChange={onSeek}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.accent}
      style={{ height: TOUCH_SIZE }}
    />
  );
}
