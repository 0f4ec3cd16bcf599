import type * as v from 'valibot';

/** One row of the table that yields the server's validation, the app's client and `/openapi.json`. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  /**
   * Left out, the route needs a signed-in account's token. `device` also takes a guest device's.
   * An `anonymous` route is never sent a token.
   */
  access?: 'anonymous' | 'device';
  params?: v.GenericSchema;
  query?: v.GenericSchema;
  body?: v.GenericSchema;
  /** Left out, the reply is empty or is not JSON. */
  response?: v.GenericSchema;
}

type Part = 'params' | 'query' | 'body' | 'response';

/** A part of a route as it is sent. */
export type InputOf<R extends Route, P extends Part> =
  R extends Record<P, infer Schema extends v.GenericSchema> ? v.InferInput<Schema> : undefined;

/** A part of a route once it has been checked. */
export type OutputOf<R extends Route, P extends Part> =
  R extends Record<P, infer Schema extends v.GenericSchema> ? v.InferOutput<Schema> : undefined;

export const defineRoutes = <const Routes extends Record<string, Route>>(routes: Routes) => routes;
