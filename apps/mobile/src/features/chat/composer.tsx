import { CHAT_LIMITS } from '@weather/core';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactNode, useRef, useState } from 'react';
import { TextInput, useWindowDimensions } from 'react-native';
import { draftChanged } from '../../state/chat';
import { useAppDispatch, useAppSelector, useAppStore } from '../../state/hooks';
import { usePhrases } from '../../state/language';
import type { RootState } from '../../state/types';
import { selectIsListening, voiceChanged } from '../../state/voice';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { useFont, useTextScale } from '../../ui/text-scale';
import { makeStyles, space, TOUCH_SIZE, TYPE_SIZES, useTheme } from '../../ui/theme';
import { useDirection } from '../../ui/ui-context';
import { useHasLargeText } from '../../ui/use-layout';
import { ask, selectExchanges } from './conversation';
import { Pill } from './pill';
import { listen } from './voice/listen';
import { ListeningStatus } from './voice/listening-status';
import { MicrophoneButton } from './voice/microphone-button';

const COUNTED_FROM = 0.8 * CHAT_LIMITS.characters;
/** The window's width from which every language's hint fits beside two buttons. */
const FULL_HINT_FROM = 368;

const cameToType = (state: RootState) =>
  !selectIsListening(state) && !state.voice.notice && selectExchanges(state).at(-1)?.inputMode !== 'voice';

export function Composer({ besideMicrophone }: { besideMicrophone: ReactNode }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontFamily, fontSize } = useFont('body');
  const { chat } = usePhrases();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const draft = useAppSelector((state) => state.conversation.draft);
  const isListening = useAppSelector(selectIsListening);
  const [autoFocus] = useState(() => cameToType(store.getState()));
  const [isFocused, setFocused] = useState(false);
  const input = useRef<TextInput>(null);
  const textAlign = useDirection() === 'rtl' ? 'right' : undefined;
  const isNarrow = useWindowDimensions().width < FULL_HINT_FROM * Math.max(useTextScale(), 1);
  const placeholder = useHasLargeText() || isNarrow ? chat.title : chat.placeholder;
  const canSend = draft.trim() !== '' && !isListening;

  function send() {
    if (!canSend) return;
    void dispatch(ask(draft));
    dispatch(draftChanged(''));
    dispatch(voiceChanged({ notice: null }));
    input.current?.focus();
  }

  return (
    <>
      {draft.length >= COUNTED_FROM && (
        <Text size="caption" color="muted" align="end">
          {`${draft.length}/${CHAT_LIMITS.characters}`}
        </Text>
      )}
      <Pill style={isFocused && !isListening && styles.focused}>
        {isListening && <ListeningStatus />}
        <TextInput
          ref={input}
          aria-label={chat.question}
          placeholder={placeholder}
          placeholderTextColor={colors.muted}
          value={draft}
          maxLength={CHAT_LIMITS.characters}
          maxFontSizeMultiplier={TYPE_SIZES.body.maxScale}
          autoFocus={autoFocus}
          autoComplete="off"
          enterKeyHint="send"
          blurOnSubmit={false}
          onChangeText={(text) => dispatch(draftChanged(text))}
          onSubmitEditing={send}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, { fontFamily, fontSize, textAlign }, isListening && styles.hidden]}
        />
        {canSend ? (
          <IconButton variant="primary" icon={SendHorizontal} mirror label={chat.send} onPress={send} />
        ) : (
          <>
            {besideMicrophone}
            <MicrophoneButton onListen={() => dispatch(listen())} />
          </>
        )}
      </Pill>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  focused: { borderColor: colors.link },
  // The pill shows the focus, so the input itself draws no ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.md,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  hidden: { display: 'none' },
}));
