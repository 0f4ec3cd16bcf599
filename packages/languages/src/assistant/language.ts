import type { Terms } from '@weather/core';
import type { Lexicon } from './lexicon';
import type { Replies } from './replies';

/** What `<lang>/assistant` exports. It must not import the terms, or the app would load them with its first screen. */
export interface AssistantWords {
  lexicon: Lexicon;
  replies: Replies;
}

/** All that the assistant knows of one language. */
export type AssistantLanguage = AssistantWords & { terms: Terms };

/**
 * Questions and how each must be read, asked in Amsterdam on Monday 10 May 2027 at 09:20. They run as tests,
 * and the reply must be in the language too. ` > ` parts the turns of a conversation.
 *
 * A reading is `subjects[:ask] times [@places]`, as in `rain+wind Tue 12:00-18:00 @Madrid`, or the kind of a
 * reply that is no answer. `npm run eval -- --ask "…"` prints the reading of any question.
 */
export type Examples = Record<string, string>;
