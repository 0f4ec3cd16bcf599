import {
  ClockStyleSchema,
  createFormatter,
  type Measures,
  type Unit,
  UnitsSchema,
  WindUnitSchema,
} from '@weather/core';
import Clock from 'lucide-react-native/icons/clock';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../state/hooks';
import { useFormatter, usePhrases } from '../../state/language';
import { editPreferences } from '../../state/preferences';
import { Icon, type IconType } from '../../ui/icon';
import { Section } from '../../ui/section';
import { Segmented } from '../../ui/segmented';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useHasLargeText } from '../../ui/use-layout';

const SEGMENT_WIDTH = 84;
const EXAMPLE_TIME = [14, 30] as const;

interface RowProps<Name extends keyof Measures> {
  name: Name;
  icon: IconType;
  values: readonly Measures[Name][];
  labelOf(value: Measures[Name]): string;
}

function MeasureRow<Name extends keyof Measures>({ name, icon, values, labelOf }: RowProps<Name>) {
  const dispatch = useAppDispatch();
  const title = usePhrases().settings.measures[name];
  const { measures } = useFormatter();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        {!hasLargeText && <Icon icon={icon} color="link" />}
        <Text style={styles.shrinking}>{title}</Text>
      </View>
      <View style={[styles.control, { flexBasis: hasLargeText ? '100%' : values.length * SEGMENT_WIDTH }]}>
        <Segmented
          label={title}
          options={values.map((value) => ({ value, label: labelOf(value) }))}
          value={measures[name]}
          onChange={(value) => dispatch(editPreferences({ [name]: value }))}
        />
      </View>
    </View>
  );
}

export function MeasureSettings() {
  const { settings } = usePhrases();
  const { terms, measures } = useFormatter();
  const symbolOf = (unit: Unit) => terms.writtenUnits[unit].replace('#', '').trim();
  return (
    <Section title={settings.units}>
      <MeasureRow
        name="units"
        icon={Thermometer}
        values={UnitsSchema.options}
        labelOf={(units) => symbolOf(units === 'metric' ? 'celsius' : 'fahrenheit')}
      />
      <MeasureRow
        name="clock"
        icon={Clock}
        values={ClockStyleSchema.options}
        labelOf={(clock) => createFormatter(terms, { ...measures, clock }).clockTime(...EXAMPLE_TIME)}
      />
      <MeasureRow name="windUnit" icon={Wind} values={WindUnitSchema.options} labelOf={symbolOf} />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  // Beside the title, the control keeps its size. On a line of its own, it fills the line.
  title: { flexDirection: 'row', alignItems: 'center', gap: space.md, flexGrow: 1000, flexShrink: 1 },
  control: { flexGrow: 1, flexShrink: 1 },
  shrinking: { flexShrink: 1 },
});
