import { useFocusEffect } from '@react-navigation/native';
import type { InterfacePhrases } from '@weather/languages/en/interface/index';
import { useCallback, useEffect } from 'react';
import { type Exchange, exchangeChanged } from '../../../state/chat';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { usePhrases } from '../../../state/language';
import type { AppThunk, RootState } from '../../../state/types';
import { type Notice, selectIsListening, voiceChanged } from '../../../state/voice';
import { announce } from '../../../ui/announce';
import { selectExchanges } from '../conversation';
import { problemText } from '../problem-text';
import { readAloud, readReply, stopReading } from './read-aloud';

/** What has yet to be voiced. It waits for the microphone and for what is being read. */
function selectNews(state: RootState): Exchange | Notice | undefined {
  const { notice, reading } = state.voice;
  if (selectIsListening(state) || reading) return undefined;
  const exchange = selectExchanges(state).find(
    ({ isToBeVoiced, reply, failure }) => isToBeVoiced && (reply ?? failure),
  );
  return exchange ?? (notice && !notice.wasVoiced ? notice : undefined);
}

const selectMaySpeak = ({ voiceSettings, device }: RootState) => voiceSettings.speaksReplies && device.isInFront;

const voiceProblem =
  (kind: Notice['kind'], isAloud: boolean, phrases: InterfacePhrases): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const line = { id: kind, speech: problemText(kind, phrases), lang: phrases.terms.lang };
    const wasSpoken = isAloud && (await dispatch(readAloud(line))) === 'spoken';
    if (!wasSpoken) announce(line.speech);
  };

const voiceExchange =
  ({ id, inputMode, reply, failure }: Exchange, phrases: InterfacePhrases): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    dispatch(exchangeChanged({ id, isToBeVoiced: false }));
    const isAloud = inputMode === 'voice' && selectMaySpeak(getState());
    if (failure) await dispatch(voiceProblem(failure, isAloud, phrases));
    if (!reply) return;
    const wasSpoken = isAloud && (await dispatch(readReply({ id, ...reply })));
    if (!wasSpoken) announce(reply.speech);
  };

const voiceNotice =
  (notice: Notice, phrases: InterfacePhrases): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    dispatch(voiceChanged({ notice: { ...notice, wasVoiced: true } }));
    const answersSpeech = notice.canResend || notice.kind === 'silence' || notice.kind === 'notRecognised';
    return dispatch(voiceProblem(notice.kind, answersSpeech && selectMaySpeak(getState()), phrases));
  };

const fallSilent = (): AppThunk => (dispatch, getState) => {
  for (const { id } of selectExchanges(getState())) dispatch(exchangeChanged({ id, isToBeVoiced: false }));
  dispatch(voiceChanged({ microphone: 'off', notice: null }));
  void dispatch(stopReading());
};

/**
 * Voices each reply and error once: by the app where the question was spoken, else by the screen reader.
 * Leaving the screen ends all speaking and listening.
 */
export function Narrator() {
  const dispatch = useAppDispatch();
  const phrases = usePhrases();
  const news = useAppSelector(selectNews);
  const isInFront = useAppSelector((state) => state.device.isInFront);

  useEffect(() => {
    if (news) void dispatch('question' in news ? voiceExchange(news, phrases) : voiceNotice(news, phrases));
  }, [dispatch, news, phrases]);

  useEffect(() => {
    if (!isInFront) void dispatch(stopReading());
  }, [dispatch, isInFront]);

  useFocusEffect(useCallback(() => () => dispatch(fallSilent()), [dispatch]));
  return null;
}
