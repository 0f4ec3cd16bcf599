import { SCHEDULE_KINDS } from '@weather/core';
import Bell from 'lucide-react-native/icons/bell';
import { useAppSelector } from '../../state/hooks';
import { useFormatter, usePhrases } from '../../state/language';
import { scheduleOf } from '../../state/summaries/schedules';
import { dotted } from '../../ui/dotted';
import { Row } from '../../ui/row';
import { showTime } from './time-of-day';
import { useEmailAccess } from './use-email-access';

export function NotificationsRow({ onPress }: { onPress(): void }) {
  const phrases = usePhrases().summaries;
  const format = useFormatter();
  const schedules = useAppSelector((state) => state.schedules);
  const subtitle = useEmailAccess() === 'bounced' ? phrases.bounced : undefined;
  const times = SCHEDULE_KINDS.map((kind) => {
    const schedule = scheduleOf(schedules, kind);
    return schedule?.enabled && showTime(format, schedule.localTime);
  });
  return (
    <Row
      title={phrases.title}
      subtitle={subtitle}
      value={dotted(...times) || phrases.off}
      icon={Bell}
      onPress={onPress}
    />
  );
}
