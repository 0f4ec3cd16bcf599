import * as v from 'valibot';
import { ChatReplySchema, ChatRequestSchema } from '../schemas/chat';
import { langTag, optionalLangTag } from '../schemas/fields';
import { defineRoutes } from './route';

export const chatRoutes = defineRoutes({
  chat: {
    method: 'POST',
    path: '/chat',
    summary: 'Answers a question about the forecast that it is sent',
    access: 'anonymous',
    body: ChatRequestSchema,
    response: ChatReplySchema,
  },
  transcribe: {
    method: 'POST',
    path: '/transcribe',
    summary: 'The words in the audio clip that is sent as the body',
    access: 'anonymous',
    query: v.object({ lang: optionalLangTag }),
    response: v.object({ text: v.string(), lang: langTag }),
  },
});
