import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { twoDigits } from '@weather/core';
import Clock from 'lucide-react-native/icons/clock';
import { Platform } from 'react-native';
import { useFormatter } from '../../state/language';
import { Row } from '../../ui/row';
import { InlineTimeRow } from './inline-time-row';
import { partsOf, showTime, type TimeRowProps } from './time-of-day';

/** The system's own picker: inline on iOS, a dialog on Android. */
export function TimeRow({ title, label, value, onChange }: TimeRowProps) {
  const format = useFormatter();
  const picker = {
    mode: 'time',
    // Any day will do on which no clocks change.
    value: new Date(2025, 0, 15, ...partsOf(value)),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(`${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`),
  } as const;

  if (Platform.OS === 'ios')
    return (
      <InlineTimeRow title={title}>
        <DateTimePicker {...picker} display="compact" accessibilityLabel={label} />
      </InlineTimeRow>
    );
  const open = () => DateTimePickerAndroid.open({ ...picker, is24Hour: format.measures.clock === '24h' });
  return <Row title={title} icon={Clock} value={showTime(format, value)} onPress={open} />;
}
