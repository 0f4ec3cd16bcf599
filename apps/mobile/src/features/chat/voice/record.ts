import type { Heard, Take } from '../../../services/voice/listening';
import { pause } from '../../../services/voice/pause';
import type { AppThunk, RootState } from '../../../state/types';
import { LONGEST_RECORDING_MS, selectIsListening, voiceChanged } from '../../../state/voice';
import { hasFallenSilent, isSilent, READING_MS } from './loudness';

const NOTHING: Heard = { text: '' };

export const isUnderWay = (state: RootState, turn: number) => selectIsListening(state) && state.voice.turn === turn;

/** Feeds the meter until the user, a silence or the time limit ends the take. Gives the levels that it read. */
const meter =
  (take: Take, turn: number): AppThunk<Promise<number[]>> =>
  async (dispatch, getState) => {
    const levels: number[] = [];
    const startedAt = performance.now();
    if (isUnderWay(getState(), turn)) dispatch(voiceChanged({ microphone: 'recording' }));
    while (true) {
      await pause(READING_MS);
      const state = getState();
      if (!isUnderWay(state, turn) || state.voice.microphone !== 'recording') return levels;
      const level = take.level();
      if (level !== undefined) levels.push(level);
      const recordedMs = performance.now() - startedAt;
      const hasPaused = state.voice.grip === 'free' && hasFallenSilent(levels);
      const isOver = hasPaused || take.hasEnded() || recordedMs + READING_MS >= LONGEST_RECORDING_MS;
      dispatch(voiceChanged(isOver ? { microphone: 'transcribing' } : { recordedMs, level }));
    }
  };

export const record =
  (take: Take, turn: number): AppThunk<Promise<Heard>> =>
  async (dispatch, getState) => {
    const levels = await dispatch(meter(take, turn)).catch(() => undefined);
    if (!levels || !isUnderWay(getState(), turn)) {
      await take.cancel();
      return NOTHING;
    }
    const heard = await take.finish();
    // Whisper makes up words for a silent clip.
    return 'clip' in heard && isSilent(levels) ? NOTHING : heard;
  };
