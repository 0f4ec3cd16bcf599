const FNV_PRIME = 0x01000193;
const SLOTS_PER_ROW = 1.5;
const EMPTY = -1;
/** A slot holds a row in its low bits, and above them part of the hash, which tells most other names apart. */
const ROW_BITS = (1 << 22) - 1;

function hashOf(text: string): number {
  let hash = text.length;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), FNV_PRIME);
  return hash >>> 2;
}

/** The first row of each sorted name, by its hash. A question tries many names, and a binary search misses the cache. */
export class FirstRows {
  private readonly slots: Int32Array;

  constructor(
    private readonly names: string,
    private readonly starts: Uint32Array,
  ) {
    const slots = new Int32Array(Math.ceil(starts.length * SLOTS_PER_ROW)).fill(EMPTY);
    let previous: string | undefined;
    for (let row = 0; row < starts.length - 1; row++) {
      const name = names.slice(starts[row], starts[row + 1]);
      if (name === previous) continue;
      previous = name;
      const hash = hashOf(name);
      let slot = hash % slots.length;
      while (slots[slot] !== EMPTY) slot = (slot + 1) % slots.length;
      slots[slot] = (hash & ~ROW_BITS) | row;
    }
    this.slots = slots;
  }

  isNamed(row: number, name: string): boolean {
    const start = this.starts[row] as number;
    return this.starts[row + 1] === start + name.length && this.names.startsWith(name, start);
  }

  find(name: string): number | undefined {
    const { slots } = this;
    const hash = hashOf(name);
    for (let slot = hash % slots.length; slots[slot] !== EMPTY; slot = (slot + 1) % slots.length) {
      const row = (slots[slot] as number) ^ (hash & ~ROW_BITS);
      if (row <= ROW_BITS && this.isNamed(row, name)) return row;
    }
    return undefined;
  }
}
