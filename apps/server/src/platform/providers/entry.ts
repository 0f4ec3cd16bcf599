import type { Packed } from '../packed';

export class Entry<Value extends object> {
  constructor(
    readonly packed: Packed<Value>,
    readonly fetchedAt: number,
    readonly freshUntil: number,
  ) {}

  get value(): Value {
    return this.packed.value();
  }
}
