const FIRST_BITS = 8;
const LEAST_SLOTS_PER_BRANCH = 2;
/** A slot holds a parent, a character and the child that they lead to. */
const SLOT_SIZE = 3;
/** Odd numbers with well-mixed bits, which spread neighbouring keys over the table. */
const PARENT_MIX = 0x9e3779b1 | 0;
const CODE_MIX = 0x85ebca6b | 0;

/** No branch leads to the root, so its number also stands for "none". */
export const ROOT = 0;

/** A trie's branches, as an open hash table. Every letter is looked up here, and a `Map` takes several times as long. */
export class Branches {
  private bits = FIRST_BITS;
  private slots = new Int32Array(SLOT_SIZE << FIRST_BITS);
  private count = 0;

  childOf(parent: number, code: number): number {
    return this.slots[this.slotOf(parent, code) + 2] as number;
  }

  add(parent: number, code: number, child: number) {
    this.count++;
    if (this.count * LEAST_SLOTS_PER_BRANCH > 1 << this.bits) this.grow();
    this.put(parent, code, child);
  }

  /** Where the branch is, or else the empty slot where it belongs. */
  private slotOf(parent: number, code: number): number {
    const { slots } = this;
    let slot = ((Math.imul(parent, PARENT_MIX) ^ Math.imul(code, CODE_MIX)) >>> (32 - this.bits)) * SLOT_SIZE;
    while (slots[slot + 2] !== ROOT && (slots[slot] !== parent || slots[slot + 1] !== code))
      slot = (slot || slots.length) - SLOT_SIZE;
    return slot;
  }

  private put(parent: number, code: number, child: number) {
    const slot = this.slotOf(parent, code);
    this.slots[slot] = parent;
    this.slots[slot + 1] = code;
    this.slots[slot + 2] = child;
  }

  private grow() {
    const old = this.slots;
    this.bits++;
    this.slots = new Int32Array(SLOT_SIZE << this.bits);
    for (let slot = 0; slot < old.length; slot += SLOT_SIZE)
      if (old[slot + 2] !== ROOT) this.put(old[slot] as number, old[slot + 1] as number, old[slot + 2] as number);
  }
}
