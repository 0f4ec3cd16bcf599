import type { InterfacePhrases } from '@weather/languages/en/interface/index';
import type { Notice } from '../../state/voice';

export const problemText = (kind: Notice['kind'], { common, chat, voice }: InterfacePhrases): string =>
  ({ ...common.failures, busy: chat.busy, ...voice.notices })[kind];
