/** The wait that a `Retry-After` header asks for, in seconds or until a date. */
export function retryAfterMs(header: unknown, now: number): number | undefined {
  const text = String(header);
  const wait = /^\d+$/.test(text) ? Number(text) * 1000 : Date.parse(text) - now;
  return wait > 0 ? wait : undefined;
}
