/** Where each of some texts that were joined starts, and where the last one ends. */
export function startsOf(lengths: Uint8Array | Uint16Array): Uint32Array {
  const starts = new Uint32Array(lengths.length + 1);
  for (let row = 0; row < lengths.length; row++) starts[row + 1] = (starts[row] as number) + (lengths[row] as number);
  return starts;
}

/** A column's value in a row that is known to exist. Not for hot loops: it sees too many kinds of array. */
export const cell = <Value>(column: ArrayLike<Value>, row: number) => column[row] as Value;
