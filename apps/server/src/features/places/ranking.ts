import { PROPER_NAME, Use } from './use';

export const MOST_RESULTS = 10;

/** What a match adds to a town's fame. One point makes up for a tenth of the population. */
const MERIT = {
  ownLanguage: { whole: 2, begun: 0 },
  otherName: { whole: 1.2, begun: -1.5 },
  part: { whole: -0.2, begun: -2 },
  alias: { whole: -0.5, begun: -3.5 },
};

function kindOf(use: number, languages: number) {
  if (use & languages) return MERIT.ownLanguage;
  if (use & PROPER_NAME) return MERIT.otherName;
  return use & Use.part ? MERIT.part : MERIT.alias;
}

export function meritOf(use: number, whole: boolean, languages: number): number {
  const kind = kindOf(use, languages);
  return whole ? kind.whole : kind.begun;
}

/** Keeps the few best of the towns that it is offered, each at its highest score. */
export class Shortlist {
  readonly entries: { town: number; score: number; use: number }[] = [];
  private scoreToBeat = Number.NEGATIVE_INFINITY;

  get bestScore(): number {
    return this.entries[0]?.score ?? Number.NEGATIVE_INFINITY;
  }

  offer(town: number, score: number, use: number): void {
    if (score <= this.scoreToBeat) return;
    const { entries } = this;
    const earlier = entries.find((entry) => entry.town === town);
    if (earlier && earlier.score >= score) return;
    if (earlier) entries.splice(entries.indexOf(earlier), 1);
    entries.splice(entries.findLastIndex((entry) => entry.score >= score) + 1, 0, { town, score, use });
    if (entries.length > MOST_RESULTS) entries.pop();
    this.scoreToBeat = entries.at(MOST_RESULTS - 1)?.score ?? this.scoreToBeat;
  }
}
