import { startsOf } from './columns';
import { FirstRows } from './first-rows';

/** One row for each folded name of each owner, sorted by name. */
export interface NameColumns {
  names: string;
  /** Of each row's part of `names`. */
  length: Uint8Array;
  /** The town or area. */
  owner: Uint32Array;
  /** Bits of `Use`. */
  use: Uint32Array;
}

/** Called for each row found. `whole` is false where the name goes on. */
export type Visit = (owner: number, use: number, whole: boolean) => void;

/** How a text is held against the names. */
export type Match = 'equalTo' | 'startingWith' | 'oneTypoFrom';

/** The rows from `first` up to `end`, which share their first `depth` letters. */
interface Branch {
  first: number;
  end: number;
  depth: number;
}

const NO_LETTER = -1;
const ALPHABET_SIZE = 128;

function firstRowWhere(first: number, end: number, holds: (row: number) => boolean): number {
  let low = first;
  let high = end;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (holds(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Sorted names, walked as a trie by binary search. */
export class NameIndex {
  private readonly starts: Uint32Array;
  private readonly firstRows: FirstRows;
  private readonly root: Branch;

  constructor(private readonly columns: NameColumns) {
    this.starts = startsOf(columns.length);
    this.firstRows = new FirstRows(columns.names, this.starts);
    this.root = { first: 0, end: columns.length.length, depth: 0 };
  }

  has(name: string): boolean {
    return this.firstRows.find(name) !== undefined;
  }

  equalTo(name: string, visit: Visit): void {
    const { owner, use } = this.columns;
    const first = this.firstRows.find(name);
    if (first === undefined) return;
    for (let row = first; this.firstRows.isNamed(row, name); row++)
      visit(owner[row] as number, use[row] as number, true);
  }

  startingWith(text: string, visit: Visit): void {
    this.visitAll(this.follow(this.root, text), visit);
  }

  /** Names that start with the text once a letter is dropped, added, changed or swapped with the next. */
  oneTypoFrom(text: string, visit: Visit): void {
    let typed = this.root;
    for (let at = 0; at < text.length && typed.first < typed.end; at++) {
      const [letter, rest, after] = [text.charAt(at), text.slice(at), text.slice(at + 1)];
      const code = letter.charCodeAt(0);
      this.visitAll(this.follow(typed, after), visit);
      if (after) this.visitAll(this.follow(typed, after.charAt(0) + letter + after.slice(1)), visit);
      for (const other of this.branchesOf(at === 0 ? this.alphabetOf(code) : typed)) {
        if (this.letterAt(other.first, at) === code) continue;
        this.visitAll(this.follow(other, rest), visit);
        this.visitAll(this.follow(other, after), visit);
      }
      typed = this.follow(typed, letter);
    }
    for (const longer of this.branchesOf(typed)) this.visitAll(this.wholeNames(longer), visit);
  }

  private visitAll({ first, end, depth }: Branch, visit: Visit): void {
    const { owner, use, length } = this.columns;
    for (let row = first; row < end; row++) visit(owner[row] as number, use[row] as number, length[row] === depth);
  }

  private letterAt(row: number, depth: number): number {
    const at = (this.starts[row] as number) + depth;
    return at < (this.starts[row + 1] as number) ? this.columns.names.charCodeAt(at) : NO_LETTER;
  }

  /** The first of the rows whose letter at this depth is the given one or a later one. */
  private seek(first: number, end: number, depth: number, letter: number): number {
    return firstRowWhere(first, end, (row) => this.letterAt(row, depth) >= letter);
  }

  /** Below zero if the row sorts before the text, and zero if it goes on with it from this depth. */
  private compare(row: number, depth: number, text: string): number {
    const { names } = this.columns;
    const start = (this.starts[row] as number) + depth;
    const left = (this.starts[row + 1] as number) - start;
    for (let at = 0; at < text.length; at++) {
      const difference = (at < left ? names.charCodeAt(start + at) : NO_LETTER) - text.charCodeAt(at);
      if (difference !== 0) return difference;
    }
    return 0;
  }

  /** The rows of a branch that go on with the text. */
  private follow({ first, end, depth }: Branch, text: string): Branch {
    const start = firstRowWhere(first, end, (row) => this.compare(row, depth, text) >= 0);
    const isPast = (row: number) => this.compare(row, depth, text) > 0;
    const none = start === end || isPast(start);
    return { first: start, end: none ? start : firstRowWhere(start, end, isPast), depth: depth + text.length };
  }

  private wholeNames({ first, end, depth }: Branch): Branch {
    return { first, end: this.seek(first, end, depth, 0), depth };
  }

  private branchesOf(parent: Branch): Branch[] {
    const branches: Branch[] = [];
    let first = this.wholeNames(parent).end;
    while (first < parent.end) {
      const end = this.seek(first, parent.end, parent.depth, this.letterAt(first, parent.depth) + 1);
      branches.push({ first, end, depth: parent.depth + 1 });
      first = end;
    }
    return branches;
  }

  /** Names start with thousands of different characters, but a slip of the finger stays in one alphabet. */
  private alphabetOf(letter: number): Branch {
    const start = letter - (letter % ALPHABET_SIZE);
    const { end } = this.root;
    return { first: this.seek(0, end, 0, start), end: this.seek(0, end, 0, start + ALPHABET_SIZE), depth: 0 };
  }
}
