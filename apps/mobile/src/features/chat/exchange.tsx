import { type ChatReply, directionOf } from '@weather/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Exchange } from '../../state/chat';
import { useAppDispatch } from '../../state/hooks';
import { usePhrases } from '../../state/language';
import { Button } from '../../ui/button';
import { keepTogether } from '../../ui/keep-together';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useHasLargeText } from '../../ui/use-layout';
import { Bubble } from './bubble';
import { ask } from './conversation';
import { problemText } from './problem-text';
import { ReplyChart } from './reply-chart';
import { SpeakerButton } from './voice/speaker-button';

function ReplyText({ text, lead = '', lang }: ChatReply) {
  // In large text a line may be too short for a figure with its words.
  const shown = useHasLargeText() ? String : keepTogether;
  return (
    <Text selectable lang={lang} accessibilityLanguage={lang} direction={directionOf(lang)}>
      <Text weight="bold">{shown(text.slice(0, lead.length))}</Text>
      {shown(text.slice(lead.length))}
    </Text>
  );
}

function Outcome({ id, question, inputMode, reply, failure }: Exchange) {
  const dispatch = useAppDispatch();
  const phrases = usePhrases();
  if (reply) {
    return (
      <>
        <Bubble kind="reply" style={reply.chart && styles.wide}>
          <ReplyText {...reply} />
          {reply.chart && <ReplyChart {...reply.chart} />}
        </Bubble>
        <SpeakerButton id={id} speech={reply.speech} lang={reply.lang} />
      </>
    );
  }
  if (failure) {
    return (
      <Bubble kind="error">
        <Text>{problemText(failure, phrases)}</Text>
        <Button label={phrases.common.retry} onPress={() => dispatch(ask(question, inputMode, id))} />
      </Bubble>
    );
  }
  return (
    <Bubble kind="reply" testID="answering" accessible role="progressbar" aria-label={phrases.chat.answering}>
      <Spinner />
    </Bubble>
  );
}

export const ExchangeBubbles = memo(function ExchangeBubbles({ exchange }: { exchange: Exchange }) {
  const { question, reply } = exchange;
  const hasLargeText = useHasLargeText();
  // A declined question may be in a language that we lack. Its first letter then sets the direction.
  const lang = reply?.kind === 'declined' ? undefined : reply?.lang;
  return (
    <View style={styles.exchange}>
      <Bubble kind="question">
        <Text
          selectable
          color="onAccent"
          lang={lang}
          accessibilityLanguage={lang}
          direction={lang && directionOf(lang)}
        >
          {question}
        </Text>
      </Bubble>
      <View style={hasLargeText ? styles.stacked : styles.inLine}>
        <Outcome {...exchange} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  exchange: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  inLine: { flexDirection: 'row', alignItems: 'flex-end' },
  stacked: { alignItems: 'flex-start' },
  wide: { flexGrow: 1, alignSelf: 'stretch' },
});
