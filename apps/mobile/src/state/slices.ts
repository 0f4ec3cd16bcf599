import { api } from './api';
import { capabilitiesSlice, storedCapabilities } from './capabilities';
import { chatIdSlice, conversationSlice, storedChatId } from './chat';
import { clockSlice, storedClock } from './clock';
import { deviceSlice } from './device';
import { locationStatusSlice } from './location-status';
import { placesSlice, storedPlaces } from './places';
import { preferencesSlice, storedPreferences } from './preferences';
import { savedPlacesSlice, storedSavedPlaces } from './saved-places';
import { sessionSlice } from './session';
import { storedSummaryNotes, summaryNotesSlice } from './summaries/notes';
import { pushSlice } from './summaries/push';
import { schedulesSlice, storedSchedules } from './summaries/schedules';
import { storedSync, syncSlice } from './sync/progress';
import { timelapseSlice } from './timelapse';
import { storedVoiceSettings, voiceSettingsSlice, voiceSlice } from './voice';
import { weatherSlice } from './weather-cache';

/** Each key is its slice's name. */
export const reducers = {
  api: api.reducer,
  capabilities: capabilitiesSlice.reducer,
  chatId: chatIdSlice.reducer,
  clock: clockSlice.reducer,
  conversation: conversationSlice.reducer,
  device: deviceSlice.reducer,
  locationStatus: locationStatusSlice.reducer,
  places: placesSlice.reducer,
  preferences: preferencesSlice.reducer,
  push: pushSlice.reducer,
  savedPlaces: savedPlacesSlice.reducer,
  schedules: schedulesSlice.reducer,
  session: sessionSlice.reducer,
  summaryNotes: summaryNotesSlice.reducer,
  sync: syncSlice.reducer,
  timelapse: timelapseSlice.reducer,
  voice: voiceSlice.reducer,
  voiceSettings: voiceSettingsSlice.reducer,
  weather: weatherSlice.reducer,
};

export const storedSlices = [
  storedCapabilities,
  storedChatId,
  storedClock,
  storedPlaces,
  storedPreferences,
  storedSavedPlaces,
  storedSchedules,
  storedSummaryNotes,
  storedSync,
  storedVoiceSettings,
];
