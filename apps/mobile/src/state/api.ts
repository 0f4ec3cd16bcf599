import { type BaseQueryApi, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { type Position, type Route, roundPosition } from '@weather/core';
import type { Failure, Input, Reply, Result } from '../services/http';
import { type SendOptions, send } from './send';
import type { AppDispatch } from './types';

/** Features inject their own endpoints. */
export const api = createApi({ baseQuery: fakeBaseQuery<Failure>(), endpoints: () => ({}) });

/** An endpoint's `queryFn`, from a row of the route table. */
export const call =
  <R extends Route>(route: R, options?: SendOptions) =>
  (input: Input<R>, { dispatch }: BaseQueryApi): Promise<Result<Reply<R>>> =>
    (dispatch as AppDispatch)(send(route, input, options));

/** A position as a query, rounded so that it names no address. */
export function atPosition(position: Position) {
  const { lat, lon } = roundPosition(position);
  return { lat: String(lat), lon: String(lon) };
}
