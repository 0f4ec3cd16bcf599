import { type ChangeEvent, useState } from 'react';
import { useFont } from '../../ui/text-scale';
import { radius, space, TOUCH_SIZE, useTheme } from '../../ui/theme';
import { InlineTimeRow } from './inline-time-row';
import type { TimeRowProps } from './time-of-day';

export function TimeRow({ title, label, value, onChange }: TimeRowProps) {
  const { colors, dark } = useTheme();
  const { fontFamily, fontSize } = useFont('body');
  // A half-typed time has no value. The last whole one stands meanwhile.
  const [isHalfTyped, setIsHalfTyped] = useState(false);

  function change({ target }: ChangeEvent<HTMLInputElement>) {
    setIsHalfTyped(target.value === '');
    if (target.value) onChange(target.value);
  }

  const style = {
    minHeight: TOUCH_SIZE,
    padding: `0 ${space.md}px`,
    border: 0,
    borderRadius: radius.control,
    background: colors.fill,
    color: colors.text,
    colorScheme: dark ? 'dark' : 'light',
    fontFamily,
    fontSize,
  };
  return (
    <InlineTimeRow title={title}>
      <input
        type="time"
        required
        aria-label={label}
        value={isHalfTyped ? '' : value}
        onChange={change}
        onBlur={() => setIsHalfTyped(false)}
        style={style}
      />
    </InlineTimeRow>
  );
}
