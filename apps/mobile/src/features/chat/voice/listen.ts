import { CHAT_LIMITS, routes } from '@weather/core';
import { impactAsync } from 'expo-haptics';
import type { Clip, Heard } from '../../../services/voice/listening';
import { selectLang } from '../../../state/preferences';
import { send } from '../../../state/send';
import type { AppThunk } from '../../../state/types';
import { microphoneOpened, type Notice, voiceChanged } from '../../../state/voice';
import { ask } from '../conversation';
import { chooseListener } from './choose-listener';
import { stopReading } from './read-aloud';
import { isUnderWay, record } from './record';

type Outcome = { text: string } | { problem: Notice['kind']; unsent?: Clip };

/** The one clip that failed to become words, in memory only. */
let unsentClip: Clip | undefined;

const hear =
  (turn: number): AppThunk<Promise<Heard | Outcome>> =>
  async (dispatch, getState) => {
    try {
      const [listener] = await Promise.all([dispatch(chooseListener()), dispatch(stopReading())]);
      if ('problem' in listener) return listener;
      // iOS gives no haptics once it records.
      impactAsync().catch(() => {});
      const take = await listener.start();
      return 'problem' in take ? take : await dispatch(record(take, turn));
    } catch {
      return { problem: getState().device.isOnline ? 'noMicrophone' : 'offline' };
    }
  };

const transcribe =
  (clip: Clip): AppThunk<Promise<Outcome>> =>
  async (dispatch, getState) => {
    const input = {
      query: { lang: selectLang(getState()) },
      rawBody: clip.bytes,
      headers: { 'content-type': clip.type },
    };
    const { data, error } = await dispatch(send(routes.transcribe, input, { deadlineMs: CHAT_LIMITS.timeoutMs }));
    if (!error) return data;
    return { problem: error.kind === 'refused' && error.code === 'no_speech' ? 'silence' : error.kind, unsent: clip };
  };

const conclude =
  (outcome: Outcome, turn: number): AppThunk =>
  (dispatch, getState) => {
    if (!isUnderWay(getState(), turn)) return;
    const end = (notice: Notice | null) => dispatch(voiceChanged({ microphone: 'off', notice }));
    if ('problem' in outcome) {
      unsentClip = outcome.unsent;
      end({ kind: outcome.problem, canResend: unsentClip !== undefined });
    } else {
      unsentClip = undefined;
      void dispatch(ask(outcome.text, 'voice'));
      end(outcome.text.trim() ? null : { kind: 'silence' });
    }
  };

/** Follows `microphoneOpened`: listens, and asks what was said. */
export const listen = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { turn, microphone } = getState().voice;
  if (microphone !== 'starting') return;
  const heard = await dispatch(hear(turn));
  dispatch(conclude('clip' in heard ? await dispatch(transcribe(heard.clip)) : heard, turn));
};

export const resend = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  if (!unsentClip) return;
  dispatch(microphoneOpened('free'));
  dispatch(voiceChanged({ microphone: 'transcribing' }));
  const { turn } = getState().voice;
  dispatch(conclude(await dispatch(transcribe(unsentClip)), turn));
};
