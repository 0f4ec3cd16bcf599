import { Branches, ROOT } from './branches';
import { LETTER, type PlainText, SPACE, weightOf, wordEnd } from './normalise';
import { ANY_ENDING } from './notation';

const OPEN_ENDING = ANY_ENDING.charCodeAt(0);
/** An ending that is merely allowed explains less than one that is listed. */
const OPEN_LETTER = LETTER / 2;

/** A node is one number: the character that leads to the next node, as most branches do, and these marks. */
const ONWARD = 0xffff;
const HAS_OTHER_BRANCHES = 1 << 16;
const HAS_OPEN_ENDING = 1 << 17;
const HAS_VALUE = 1 << 18;

export interface Visitor<Value> {
  visit(value: Value, end: number, weight: number): void;
}

/** Phrases by their characters. */
export class Trie<Value> {
  private readonly nodes = [0];
  private readonly branches = new Branches();
  private readonly values: (Value | undefined)[] = [undefined];

  /** The phrase's value, which `create` makes if it has none yet. */
  ensure(phrase: string, create: () => Value): Value {
    let node = ROOT;
    for (let index = 0; index < phrase.length; index++) {
      const code = phrase.charCodeAt(index);
      if (code === OPEN_ENDING) this.mark(node, HAS_OPEN_ENDING);
      node = this.childOf(node, code) || this.addNode(node, code);
    }
    const value = this.values[node] ?? create();
    this.values[node] = value;
    this.mark(node, HAS_VALUE);
    return value;
  }

  /** Visits every phrase that the text holds from `start`, with how much of the text it explains. */
  match(text: PlainText, start: number, visitor: Visitor<Value>, from = ROOT, weightSoFar = 0) {
    const { codes } = text;
    let node = from;
    let weight = weightSoFar;
    for (let position = start; ; position++) {
      const marks = this.nodes[node] as number;
      if (marks & HAS_VALUE) visitor.visit(this.values[node] as Value, position, weight);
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

  private addNode(parent: number, code: number): number {
    const child = this.nodes.push(0) - 1;
    this.values.push(undefined);
    this.mark(parent, child === parent + 1 ? code : HAS_OTHER_BRANCHES);
    if (child !== parent + 1) this.branches.add(parent, code, child);
    return child;
  }
}
