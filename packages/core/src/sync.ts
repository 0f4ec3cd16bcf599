/** Whatever is synced: settings, a saved place, a schedule. */
export interface Stamped {
  updatedAt: string;
}

/** Loses to any record that exists, so a guest's copy is taken only by an account that has none. */
export const OLDEST_STAMP = new Date(0).toISOString();

const timeOf = (record: Stamped) => Date.parse(record.updatedAt);

/** The stamp of an edit: the server's now, yet always later than the version that it changes. */
export const stampAfter = (changed: Stamped | null | undefined, serverNow: number) =>
  new Date(changed ? Math.max(serverNow, timeOf(changed) + 1) : serverNow).toISOString();

/**
 * The one merge rule: the latest stamp wins, and a tie changes nothing, so an edit may be sent twice.
 * A stamp from the future counts as now, or a fast clock would beat every later edit.
 * Gives the edit as it is to be stored, or `undefined` if it lost.
 */
export function winningEdit<Edit extends Stamped>(
  standing: Stamped | null | undefined,
  edit: Edit,
  serverNow: number,
): Edit | undefined {
  const time = Math.max(timeOf(edit), Date.parse(OLDEST_STAMP));
  if (time > serverNow) return { ...edit, updatedAt: stampAfter(standing, serverNow) };
  if (standing && time <= timeOf(standing)) return undefined;
  return { ...edit, updatedAt: new Date(time).toISOString() };
}
