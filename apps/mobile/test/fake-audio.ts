/** A phone's sound hardware, under the real recorder, recogniser and speaker. Tests steer and read it by its fields. */
export const phone = {};

export function resetPhone() {
  const voice = (language) => ({ identifier: `voice.${language}`, language, quality: 'Default' });
  Object.assign(phone, {
    isAllowed: true,
    isBroken: false,
    level: -15,
    mode: {},
    isRecording: false,
    recordings: 0,
    files: new Set(),
    /** Each request for voices takes the next list, and the last one stays. */
    voiceLists: [['en-US', 'en-GB', 'es-US'].map(voice)],
    spoken: [],
    utterance: undefined,
    recogniser: { exists: true, installedLocales: [], started: [], listeners: {} },
  });
}

const permission = async () => ({ granted: phone.isAllowed });

class AudioRecorder {
  uri = `file:///cache/${++phone.recordings}.m4a`;
  get isRecording() {
    return phone.isRecording;
  }
  async prepareToRecordAsync() {
    if (phone.isBroken) throw new Error('The microphone is in use');
    phone.files.add(this.uri);
  }
  record() {
    phone.isRecording = phone.mode.allowsRecording;
  }
  async stop() {
    phone.isRecording = false;
  }
  getStatus = () => ({ metering: phone.level });
  release() {}
}

export const expoAudio = {
  AudioModule: { AudioRecorder },
  RecordingPresets: { HIGH_QUALITY: {} },
  getRecordingPermissionsAsync: permission,
  requestRecordingPermissionsAsync: permission,
  setAudioModeAsync: async (mode) => Object.assign(phone, { mode }),
};

export const expoFileSystem = {
  File: class {
    constructor(uri) {
      this.exists = phone.files.has(uri);
      this.delete = () => phone.files.delete(uri);
      this.arrayBuffer = () => new Response(uri).arrayBuffer();
    }
  },
};

export const expoSpeech = {
  getAvailableVoicesAsync: async () => (phone.voiceLists.length > 1 ? phone.voiceLists.shift() : phone.voiceLists[0]),
  speak(text, options) {
    phone.spoken.push({ text, voice: options.voice, ...phone.mode });
    phone.utterance = options;
    options.onStart();
  },
  async stop() {
    phone.utterance?.onStopped();
    phone.utterance = undefined;
  },
};

export const expoSpeechRecognition = {
  ExpoSpeechRecognitionModule: {
    isRecognitionAvailable: () => phone.recogniser.exists,
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({ locales: [], installedLocales: phone.recogniser.installedLocales }),
    getPermissionsAsync: permission,
    getMicrophonePermissionsAsync: permission,
    requestPermissionsAsync: permission,
    requestMicrophonePermissionsAsync: permission,
    addListener(name, listener) {
      phone.recogniser.listeners[name] = listener;
      return { remove: () => delete phone.recogniser.listeners[name] };
    },
    start(options) {
      phone.mode = { allowsRecording: true };
      phone.recogniser.started.push(options);
    },
    stop() {
      phone.recogniser.listeners.result({ isFinal: true, results: [{ transcript: 'is it windy' }] });
      phone.recogniser.listeners.end();
    },
    abort() {},
  },
};
