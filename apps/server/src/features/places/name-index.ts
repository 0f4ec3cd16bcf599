import { startsOf } from './columns';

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

/** Sorted names, walked as a trie by binary search. */
export class NameIndex {
  private readonly starts: Uint32Array;
  private readonly root: Branch;

  constructor(private readonly columns: NameColumns) {
    this.starts = startsOf(columns.length);
    this.root = { first: 0, end: columns.length.length, depth: 0 };
  }

  equalTo(name: string, visit: Visit): void {
    this.visitAll(this.wholeNames(this.follow(this.root, name)), visit);
  }

  startingWith(text: string, visit: Visit): void {
    this.visitAll(this.follow(this.root, text), visit);
  }

  /** Names that start with the text once a letter is dropped, added, changed or swapped with the next. */
  oneTypoFrom(text: string, visit: Visit): void {
    let typed = this.root;
    for (let at = 0; at < text.length && typed.first < typed.end; at++) {
      const letter = text.charCodeAt(at);
      const isLast = at === text.length - 1;
      this.visitAll(this.follow(typed, text, at + 1), visit);
      if (!isLast) {
        const swapped = this.step(this.step(typed, text.charCodeAt(at + 1)), letter);
        this.visitAll(this.follow(swapped, text, at + 2), visit);
      }
      for (const other of this.branchesOf(at === 0 ? this.alphabetOf(letter) : typed)) {
        if (this.letterAt(other.first, at) === letter) continue;
        this.visitAll(this.follow(other, text, at), visit);
        this.visitAll(this.follow(other, text, at + 1), visit);
      }
      typed = this.step(typed, letter);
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
    let low = first;
    let high = end;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.letterAt(middle, depth) < letter) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  private step({ first, end, depth }: Branch, letter: number): Branch {
    const start = this.seek(first, end, depth, letter);
    const found = start < end && this.letterAt(start, depth) === letter;
    return { first: start, end: found ? this.seek(start + 1, end, depth, letter + 1) : start, depth: depth + 1 };
  }

  private follow(from: Branch, text: string, start = 0): Branch {
    let branch = from;
    for (let at = start; at < text.length && branch.first < branch.end; at++)
      branch = this.step(branch, text.charCodeAt(at));
    return branch;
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
