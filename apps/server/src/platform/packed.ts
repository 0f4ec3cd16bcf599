import { gunzipSync, gzipSync } from 'node:zlib';

/** A value held as gzipped JSON, which takes a fifteenth of the memory that a forecast's objects do. */
export class Packed<Value extends object> {
  #unpacked: WeakRef<Value> | undefined;

  constructor(readonly gzipped: Buffer) {}

  static of<Value extends object>(value: Value, level: number): Packed<Value> {
    // Copied, since zlib's result holds on to its whole work buffer.
    const packed = new Packed<Value>(Buffer.copyBytesFrom(gzipSync(JSON.stringify(value), { level })));
    packed.#unpacked = new WeakRef(value);
    return packed;
  }

  json(): Buffer {
    return gunzipSync(this.gzipped);
  }

  /** Unpacked at most once between two garbage collections. */
  value(): Value {
    const known = this.#unpacked?.deref();
    if (known) return known;
    const value: Value = JSON.parse(this.json().toString());
    this.#unpacked = new WeakRef(value);
    return value;
  }
}
