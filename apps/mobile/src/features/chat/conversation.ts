import { nanoid } from '@reduxjs/toolkit';
import { CHAT_LIMITS, HOUR, type Turn } from '@weather/core';
import { selectActivePlace } from '../../state/active-place';
import { type Exchange, exchangeChanged, exchangesReplaced } from '../../state/chat';
import { nowOf } from '../../state/clock';
import type { AppThunk, RootState } from '../../state/types';
import { fetchReply } from './fetch-reply';

const EXCHANGES_IN_HISTORY = CHAT_LIMITS.history / 2;
const LONGEST_BREAK_MS = 2 * HOUR;

export const selectExchanges = (state: RootState) => state.conversation.exchanges;

function turnsOf({ question, reply }: Exchange): Turn[] {
  if (!reply) return [];
  return [
    { role: 'user', text: question, lang: reply.lang },
    { role: 'assistant', text: reply.text, lang: reply.lang },
  ];
}

/** Replies about another place, or from hours ago, would pass for the present ones. */
export const dropOutdated = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  const last = selectExchanges(state).at(-1);
  if (!last) return;
  const isOutdated = last.placeId !== selectActivePlace(state)?.id || nowOf(state) - last.createdAt > LONGEST_BREAK_MS;
  if (isOutdated) dispatch(exchangesReplaced([]));
};

/** A question that is tried again `replaces` its failed exchange, and moves to the end. */
export const ask =
  (text: string, inputMode: Exchange['inputMode'] = 'text', replaces?: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const question = text.trim().slice(0, CHAT_LIMITS.characters);
    const place = selectActivePlace(getState());
    if (!question || !place) return;

    dispatch(dropOutdated());
    const earlier = selectExchanges(getState())
      .filter(({ id }) => id !== replaces)
      .slice(-EXCHANGES_IN_HISTORY);
    const id = nanoid();
    const createdAt = nowOf(getState());
    dispatch(
      exchangesReplaced([...earlier, { id, question, inputMode, placeId: place.id, createdAt, isToBeVoiced: true }]),
    );

    const { data: reply, error } = await dispatch(fetchReply(question, earlier.flatMap(turnsOf), place));
    dispatch(exchangeChanged({ id, reply, failure: error?.kind }));
  };
