import type { Lang } from '@weather/core';
import type { Spoken } from '../../../services/voice/speaker';
import type { AppThunk } from '../../../state/types';
import { voiceChanged } from '../../../state/voice';
import { localesOf } from './locales';

export interface Line {
  id: string;
  speech: string;
  lang: Lang;
}

export const readAloud =
  ({ id, speech, lang }: Line): AppThunk<Promise<Spoken>> =>
  async (dispatch, getState, { loadSpeaker, readLocale }) => {
    const reading = { id };
    const isWanted = () => getState().voice.reading === reading;
    dispatch(voiceChanged({ reading }));
    try {
      const speaker = await loadSpeaker();
      return isWanted() ? await speaker.speak(speech, localesOf(lang, readLocale().region)) : 'spoken';
    } catch {
      return 'notSpoken';
    } finally {
      if (isWanted()) dispatch(voiceChanged({ reading: null }));
    }
  };

/** Where a reply cannot be read, a notice says why. Tells whether it was. */
export const readReply =
  (line: Line): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    const outcome = await dispatch(readAloud(line));
    if (outcome !== 'spoken') dispatch(voiceChanged({ notice: { kind: outcome } }));
    return outcome === 'spoken';
  };

export const stopReading =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { loadSpeaker }) => {
    if (!getState().voice.reading) return;
    dispatch(voiceChanged({ reading: null }));
    const speaker = await loadSpeaker().catch(() => undefined);
    await speaker?.stop();
  };
