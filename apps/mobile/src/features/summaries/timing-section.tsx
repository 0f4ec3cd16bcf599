import { EVERY_WEEKDAY, type ScheduleKind, type Weekday } from '@weather/core';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { usePhrases } from '../../state/language';
import { dotted } from '../../ui/dotted';
import { Section } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';
import type { Timing } from './draft';
import { Preview } from './preview';
import { SendNowRow } from './send-now-row';
import { TimeRow } from './time-row';
import type { SummaryForm } from './use-summary-form';
import { WeekdayPicker } from './weekday-picker';

const ICONS = { today: Sunrise, tomorrow: Moon };

export function TimingSection({ kind, form }: { kind: ScheduleKind; form: SummaryForm }) {
  const phrases = usePhrases().summaries;
  const title = phrases.kinds[kind];
  const { enabled, localTime, weekdays } = form.draft[kind];
  const change = (changes: Partial<Timing>) => form.edit({ [kind]: { ...form.draft[kind], ...changes } });
  // No day at all is the same as off.
  const chooseDays = (days: Weekday[]) =>
    change(days.length > 0 ? { weekdays: days } : { enabled: false, weekdays: [...EVERY_WEEKDAY] });

  return (
    <Section>
      <SwitchRow
        title={title}
        subtitle={phrases.kindHints[kind]}
        icon={ICONS[kind]}
        value={enabled}
        onChange={(isOn) => change({ enabled: isOn })}
      />
      {enabled && (
        <TimeRow
          title={phrases.time}
          label={dotted(title, phrases.time)}
          value={localTime}
          onChange={(time) => change({ localTime: time })}
        />
      )}
      {enabled && <WeekdayPicker label={dotted(title, phrases.days)} value={weekdays} onChange={chooseDays} />}
      {enabled && <Preview kind={kind} form={form} />}
      {enabled && !form.changed.includes(kind) && <SendNowRow kind={kind} />}
    </Section>
  );
}
