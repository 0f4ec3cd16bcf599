import type { Lang } from '@weather/core';
import { language as ar } from '../ar/assistant';
import { language as en } from '../en/assistant';
import { language as es } from '../es/assistant';
import { language as zh } from '../zh/assistant';
import type { AssistantLanguage } from './language';

/** For the server. Where two read a question equally well, the earlier wins. */
export const assistantLanguages: Record<Lang, AssistantLanguage> = { en, zh, es, ar };
