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

export function useOnEvent(events: readonly { type: string }[], callback: () => unknown): void {
  const dispatch = useAppDispatch();
  const isWanted = useEffectEvent((action: UnknownAction) => events.some(({ type }) => type === action.type));
  const onEvent = useEffectEvent(() => void callback());
  useEffect(() => {
    const listening = addListener({ predicate: (action) => isWanted(action), effect: () => onEvent() });
    return dispatch(listening) as unknown as UnsubscribeListener;
  }, [dispatch]);
}
