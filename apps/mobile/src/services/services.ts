import type { AuthClient } from './auth';
import type { DeviceLocale } from './locale';
import type { Locator } from './location';
import type { Presence } from './presence';
import type { Push } from './push';
import type { SecretStore } from './secrets';
import type { ShareLink } from './share';
import type { Storage } from './storage';
import type { FindRecogniser, Listener } from './voice/listening';
import type { Speaker } from './voice/speaker';

/** Everything that the app needs of the device. An entry point builds it and hands it in. */
export interface Services {
  serverUrl: string;
  storage: Storage;
  locator: Locator;
  presence: Presence;
  readLocale(): DeviceLocale;
  share: ShareLink;
  secrets: SecretStore;
  auth: AuthClient;
  push: Push;
  loadRecorder(): Promise<Listener>;
  loadSpeaker(): Promise<Speaker>;
  findRecogniser: FindRecogniser;
}
