import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ChatReply } from '@weather/core';
import * as v from 'valibot';
import type { Failure } from './failure';
import { stored } from './stored';

/** A question and what came of it. With neither a reply nor a failure, it is still being sent. */
export interface Exchange {
  id: string;
  question: string;
  inputMode: 'text' | 'voice';
  placeId: string;
  createdAt: number;
  reply?: ChatReply;
  failure?: Failure['kind'];
  /** Its outcome has yet to be spoken, or given to a screen reader. */
  isToBeVoiced: boolean;
}

/** Outlives the screen, but is never stored. */
export const conversationSlice = createSlice({
  name: 'conversation',
  initialState: { exchanges: [] as Exchange[], draft: '' },
  reducers: {
    draftChanged(conversation, { payload }: PayloadAction<string>) {
      conversation.draft = payload;
    },
    exchangesReplaced(conversation, { payload }: PayloadAction<Exchange[]>) {
      conversation.exchanges = payload;
    },
    exchangeChanged({ exchanges }, { payload }: PayloadAction<Partial<Exchange> & Pick<Exchange, 'id'>>) {
      const exchange = exchanges.find(({ id }) => id === payload.id);
      if (exchange) Object.assign(exchange, payload);
    },
  },
});
export const { draftChanged, exchangesReplaced, exchangeChanged } = conversationSlice.actions;

/** Made at the first question. The server counts the hourly limit by it, and it serves nothing else. */
export const chatIdSlice = createSlice({
  name: 'chatId',
  initialState: null as string | null,
  reducers: { chatIdMade: (_, { payload }: PayloadAction<string>) => payload },
});
export const { chatIdMade } = chatIdSlice.actions;
export const storedChatId = stored(chatIdSlice, v.pipe(v.string(), v.regex(/^[0-9a-f-]{36}$/)));
