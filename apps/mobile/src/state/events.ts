import { addListener, createAction, type UnknownAction, type UnsubscribeListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useAppDispatch } from './hooks';

/** At the start, and at each return to the front. */
export const appOpened = createAction('app/opened');
export const reconnected = createAction('app/reconnected');
/** The user pulled to refresh. */
export const refreshRequested = createAction('app/refreshRequested');
/** The server answered 401 to this token. */
export const tokenRefused = createAction<string>('app/tokenRefused');

type ActionCreator = { type: string } & ((...args: never[]) => UnknownAction);

export function useOnEvent<Event extends ActionCreator>(
  events: readonly Event[],
  callback: (action: ReturnType<Event>) => unknown,
): void {
  const dispatch = useAppDispatch();
  const isWanted = useEffectEvent((action: UnknownAction) => events.some(({ type }) => type === action.type));
  const onEvent = useEffectEvent((action: UnknownAction) => void callback(action as ReturnType<Event>));
  useEffect(() => {
    const listening = addListener({ predicate: (action) => isWanted(action), effect: (action) => onEvent(action) });
    return dispatch(listening) as unknown as UnsubscribeListener;
  }, [dispatch]);
}
