import type { ScheduleKind } from '@weather/core';
import Send from 'lucide-react-native/icons/send';
import { failureOf } from '../../state/failure';
import { usePhrases } from '../../state/language';
import { Row } from '../../ui/row';
import { Spinner } from '../../ui/spinner';
import { toast } from '../../ui/toast';
import { useSendSummaryNowMutation } from './endpoints';

export function SendNowRow({ kind }: { kind: ScheduleKind }) {
  const { summaries: phrases, common } = usePhrases();
  const [sendNow, { isLoading }] = useSendSummaryNowMutation();

  function explain(error: unknown) {
    const failure = failureOf(error);
    if (failure.kind === 'busy') return phrases.sentTooOften;
    return failure.kind === 'refused' && failure.code === 'no_recipient'
      ? phrases.noPushHere
      : common.failures[failure.kind];
  }

  async function send() {
    if (isLoading) return;
    const { error } = await sendNow({ params: { kind } });
    if (error) toast.error(explain(error));
    else toast.success(phrases.sent);
  }

  return <Row title={phrases.sendNow} icon={Send} chevron={false} onPress={send} trailing={isLoading && <Spinner />} />;
}
