import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { usePhrases } from '../../state/language';
import { Chip } from '../../ui/chip';
import { space } from '../../ui/theme';
import { useHasLargeText } from '../../ui/use-layout';
import { ChipRow } from './chip-row';
import { ask, selectExchanges } from './conversation';

/** They stand above the composer, unless large text needs that room. Then they end the list. */
export function FollowUps({ at }: { at: 'composer' | 'list' }) {
  const dispatch = useAppDispatch();
  const { chat } = usePhrases();
  const home = useHasLargeText() ? 'list' : 'composer';
  const reply = useAppSelector((state) => selectExchanges(state).at(-1)?.reply);
  if (at !== home || !reply?.suggestions.length) return null;

  const chips = reply.suggestions.map((question) => (
    <Chip key={question} label={question} lang={reply.lang} onPress={() => dispatch(ask(question))} />
  ));
  if (at === 'composer') return <ChipRow label={chat.suggestions}>{chips}</ChipRow>;
  return (
    <View role="group" aria-label={chat.suggestions} style={styles.list}>
      {chips}
    </View>
  );
}

const styles = StyleSheet.create({ list: { alignItems: 'flex-start', gap: space.sm, paddingHorizontal: space.lg } });
