import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { usePhrases } from '../../state/language';
import { Chip } from '../../ui/chip';
import { ChipRow } from './chip-row';
import { ask, selectExchanges } from './conversation';

export function FollowUps() {
  const dispatch = useAppDispatch();
  const { chat } = usePhrases();
  const reply = useAppSelector((state) => selectExchanges(state).at(-1)?.reply);
  if (!reply?.suggestions.length) return null;
  return (
    <ChipRow label={chat.suggestions}>
      {reply.suggestions.map((question) => (
        <Chip key={question} label={question} lang={reply.lang} onPress={() => dispatch(ask(question))} />
      ))}
    </ChipRow>
  );
}
