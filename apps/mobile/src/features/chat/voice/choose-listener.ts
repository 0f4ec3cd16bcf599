import type { Listener } from '../../../services/voice/listening';
import { selectLang } from '../../../state/preferences';
import type { AppThunk, RootState } from '../../../state/types';
import { localesOf } from './locales';

export const selectHasTranscriber = ({ capabilities }: RootState) => capabilities?.transcription !== false;

export const selectListeningLang = (state: RootState) => state.voiceSettings.listeningLang ?? selectLang(state);

/** Our own transcriber comes first. Offline, only a recogniser that runs on the device can take its place. */
export const chooseListener =
  (): AppThunk<Promise<Listener | { problem: 'noRecogniser' | 'needsConsent' }>> =>
  async (_dispatch, getState, { loadRecorder, findRecogniser, readLocale }) => {
    const state = getState();
    const hasTranscriber = selectHasTranscriber(state);
    if (hasTranscriber && state.device.isOnline) return loadRecorder();

    const recogniser = await findRecogniser(localesOf(selectListeningLang(state), readLocale().region));
    if (recogniser && !recogniser.usesVendor) return recogniser;
    if (hasTranscriber) return loadRecorder();
    if (!recogniser) return { problem: 'noRecogniser' };
    return state.voiceSettings.allowsOnlineRecognition ? recogniser : { problem: 'needsConsent' };
  };
