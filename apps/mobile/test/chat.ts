import { fireEvent, screen } from '@testing-library/react-native';
import { createAssistant, placesAmong } from '@weather/assistant';
import { ChatRequestSchema, routes } from '@weather/core';
import { assistantLanguages } from '@weather/languages/assistant/all';
import * as v from 'valibot';
import { reply } from './server';
import { TOWNS } from './towns';

const nothing = () => undefined;
const assistant = createAssistant({
  languages: Object.values(assistantLanguages),
  findPlaces: placesAmong(TOWNS),
  weatherAt: nothing,
  warningsAt: nothing,
  airAt: nothing,
  nowcastAt: nothing,
});

/** Answers `POST /chat` with the real assistant. */
export const answering = () =>
  reply(routes.chat, async ({ request }) =>
    assistant.reply(v.parse(ChatRequestSchema, await request.clone().json()), Date.now()),
  );

export function submit(question) {
  fireEvent.changeText(screen.getByLabelText('Your question'), question);
  fireEvent(screen.getByLabelText('Your question'), 'submitEditing');
}
