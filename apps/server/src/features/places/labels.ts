import { PLACE_LANGS, type PlaceLang } from './types';

/** A label holds a place's name in each language, parted by tabs. An empty one stands for the first. */
const SLOTS = ['main', ...PLACE_LANGS, 'home'] as const;
type LabelSlot = PlaceLang | 'main' | 'home';

export function writeLabel(main: string, nameFor: (slot: PlaceLang | 'home') => string | undefined): string {
  const names = SLOTS.map((slot) => {
    if (slot === 'main') return main;
    const name = nameFor(slot);
    return name === main ? '' : name;
  });
  return names.join('\t').trimEnd();
}

export function readLabel(label: string, slot: LabelSlot): string {
  let start = 0;
  for (let skipped = SLOTS.indexOf(slot); skipped > 0; skipped--) {
    start = label.indexOf('\t', start) + 1;
    if (start === 0) break;
  }
  const end = label.indexOf('\t', start);
  return label.slice(start, end < 0 ? undefined : end) || readLabel(label, 'main');
}
