import { dateOf, directionOf, type ScheduleKind } from '@weather/core';
import { View } from 'react-native';
import { useNow } from '../../state/clock';
import { reconnected, useOnEvent } from '../../state/events';
import { useAppSelector } from '../../state/hooks';
import { useFormatter, usePhrases } from '../../state/language';
import { scheduleOf } from '../../state/summaries/schedules';
import { Loading, Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { makeStyles, radius, space } from '../../ui/theme';
import { usePreviewSummaryQuery } from './endpoints';
import type { SummaryForm } from './use-summary-form';

const USUAL_HEIGHT = 84;

/** When the next summary comes, and what it would say on the present forecast. */
export function Preview({ kind, form: { draft, town, changed } }: { kind: ScheduleKind; form: SummaryForm }) {
  const styles = useStyles();
  const phrases = usePhrases().summaries;
  const format = useFormatter();
  const now = useNow();
  const { placeId, lang } = draft;
  const { localTime, weekdays } = draft[kind];
  const { data, isLoading, isError, refetch } = usePreviewSummaryQuery({
    params: { kind },
    body: { placeId, lang, localTime, weekdays, ...format.measures },
  });
  useOnEvent([reconnected], () => refetch());
  const preview = isError ? undefined : data;

  // Only the saved schedule knows whether today has had its delivery.
  const savedNextAt = useAppSelector(({ schedules }) => scheduleOf(schedules, kind)?.nextAt);
  const nextAt = [!changed.includes(kind) && savedNextAt, preview?.nextAt].find(
    (time) => time && Date.parse(time) > now,
  );
  const inItsLanguage = { lang, direction: directionOf(lang) } as const;

  return (
    <View style={styles.preview}>
      {nextAt && town && (
        <Text size="caption" color="muted">
          {phrases.next(format.weekday(dateOf(nextAt)), format.time(nextAt), town.timezone.replaceAll('_', ' '))}
        </Text>
      )}
      {preview?.notification && (
        <View role="group" aria-label={phrases.preview} style={styles.notification}>
          <Text weight="medium" {...inItsLanguage}>
            {preview.notification.title}
          </Text>
          <Text size="caption" {...inItsLanguage}>
            {preview.notification.body}
          </Text>
        </View>
      )}
      {isLoading && (
        <Loading>
          <Skeleton height={USUAL_HEIGHT} />
        </Loading>
      )}
      {!isLoading && !preview?.notification && (
        <Text size="caption" color="muted">
          {phrases.noPreview}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  preview: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  notification: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.background },
}));
