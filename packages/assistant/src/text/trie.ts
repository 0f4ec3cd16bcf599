import { Branches, ROOT } from './branches';
import { LETTER, type PlainText, SPACE, weightOf, wordEnd } from './normalise';
import { ANY_ENDING } from './notation';

const OPEN_ENDING = ANY_ENDING.charCodeAt(0);
/** An ending that is merely allowed explains less than one that is listed. */
const OPEN_LETTER = LETTER / 2;

/** A node is one number: the character that leads to the next node, as most branches do, two marks, and its value's. */
const ONWARD = 0xffff;
const HAS_OTHER_BRANCHES = 1 << 16;
const HAS_OPEN_ENDING = 1 << 17;
const VALUE_SHIFT = 18;

export interface Visitor<Value> {
  visit(value: Value, end: number, weight: number): void;
}

/** Phrases by their characters. */
export class Trie<Value> {
  private readonly nodes: Int32Array;
  private readonly branches = new Branches();
  private readonly values: Value[];

  /** Phrases should share their values, of which there is room for some thousands. */
  constructor(phrases: ReadonlyMap<string, Value>) {
    this.values = [...new Set(phrases.values())];
    if (this.values.length >= 2 ** (32 - VALUE_SHIFT))
      throw new RangeError('The lexicon has too many different senses.');
    const numbers = new Map(this.values.map((value, index) => [value, index + 1]));
    this.nodes = new Int32Array([...phrases.keys()].join('').length + 1);
    let last = ROOT;
    for (const [phrase, value] of phrases) {
      let node = ROOT;
      for (let index = 0; index < phrase.length; index++) {
        const code = phrase.charCodeAt(index);
        node = this.childOf(node, code) || this.link(node, code, ++last);
      }
      this.mark(node, (numbers.get(value) as number) << VALUE_SHIFT);
    }
    this.nodes = this.nodes.slice(0, last + 1);
  }

  /** Visits every phrase that the text holds from `start`, with how much of the text it explains. */
  match(text: PlainText, start: number, visitor: Visitor<Value>, from = ROOT, weightSoFar = 0) {
    const { codes } = text;
    let node = from;
    let weight = weightSoFar;
    for (let position = start; ; position++) {
      const marks = this.nodes[node] as number;
      const number = marks >>> VALUE_SHIFT;
      if (number > 0) visitor.visit(this.values[number - 1] as Value, position, weight);
      if (marks & HAS_OPEN_ENDING) {
        const end = text.edges[position] ? position : wordEnd(text, position);
        this.match(text, end, visitor, this.childOf(node, OPEN_ENDING), weight + (end - position) * OPEN_LETTER);
      }
      if (position === codes.length) return;
      const code = codes[position] as number;
      node = this.childOf(node, code);
      if (node === ROOT) return;
      if (code !== SPACE) weight += weightOf(code);
    }
  }

  private childOf(node: number, code: number): number {
    const marks = this.nodes[node] as number;
    if ((marks & ONWARD) === code) return node + 1;
    return marks & HAS_OTHER_BRANCHES ? this.branches.childOf(node, code) : ROOT;
  }

  private mark(node: number, marks: number) {
    this.nodes[node] = (this.nodes[node] as number) | marks;
  }

  private link(parent: number, code: number, child: number): number {
    this.mark(parent, child === parent + 1 ? code : HAS_OTHER_BRANCHES);
    if (code === OPEN_ENDING) this.mark(parent, HAS_OPEN_ENDING);
    if (child !== parent + 1) this.branches.add(parent, code, child);
    return child;
  }
}
