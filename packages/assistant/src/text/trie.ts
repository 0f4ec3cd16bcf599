import { Branches, ROOT } from './branches';
import { type PlainText, SPACE, weightOf, wordEnd } from './normalise';
import { ANY_ENDING } from './notation';

const SHORTEST_STEM = 4;
/** An ending that is merely allowed explains less than one that is listed. */
const OPEN_ENDING_WEIGHT = 0.5;

type Visit<Value> = (value: Value, end: number, weight: number) => void;

/** Phrases by their characters. Nodes are numbers and all branches share one table, which keeps it small. */
export class Trie<Value> {
  private readonly branches = new Branches();
  private readonly values: (Value | undefined)[] = [undefined];
  private readonly openEndings: number[] = [ROOT];

  /** The phrase's value, which `create` makes if it has none yet. */
  ensure(phrase: string, create: () => Value): Value {
    let node = ROOT;
    for (let index = 0; index < phrase.length; index++) {
      const code = phrase.charCodeAt(index);
      const child = this.branches.childOf(node, code) || this.addNode(node, code);
      if (phrase[index] === ANY_ENDING) this.openEndings[node] = child;
      node = child;
    }
    const value = this.values[node] ?? create();
    this.values[node] = value;
    return value;
  }

  /** Visits every phrase that the text holds from `start`, with how much of the text it explains. */
  match(text: PlainText, start: number, visit: Visit<Value>, from = ROOT, weightSoFar = 0) {
    let node = from;
    let weight = weightSoFar;
    for (let position = start; ; position++) {
      const value = this.values[node];
      if (value) visit(value, position, weight);
      const open = this.openEndings[node];
      if (open) {
        const end = text.edges[position] ? position : wordEnd(text, position);
        this.match(text, end, visit, open, weight + (end - position) * OPEN_ENDING_WEIGHT);
      }
      if (position === text.plain.length) return;
      const code = text.plain.charCodeAt(position);
      node = this.branches.childOf(node, code);
      if (node === ROOT) return;
      if (code !== SPACE) weight += weightOf(code);
    }
  }

  /** Whether the word that starts there is listed, or begins with a long enough phrase or with one that `opensAny`. */
  holdsWordAt({ plain, edges }: PlainText, start: number, opensAny: (value: Value) => boolean): boolean {
    let node = ROOT;
    for (let position = start; position < plain.length; position++) {
      node = this.branches.childOf(node, plain.charCodeAt(position));
      if (node === ROOT) return false;
      const value = this.values[node];
      if (value && (edges[position + 1] || position + 1 - start >= SHORTEST_STEM || opensAny(value))) return true;
    }
    return false;
  }

  private addNode(parent: number, code: number): number {
    this.values.push(undefined);
    this.openEndings.push(ROOT);
    return this.branches.add(parent, code);
  }
}
