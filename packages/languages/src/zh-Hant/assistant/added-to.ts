import type { Words } from '../../assistant/lexicon';

/**
 * Folding writes both scripts alike, so the Simplified lists serve here too, and this lexicon holds only what Taiwan
 * and Hong Kong say besides. The additions come first, and so decide where both list a word.
 */
export function addedTo<Name extends string>(
  shared: Record<Name, Words>,
  additions: Partial<Record<NoInfer<Name>, Words>>,
): Record<Name, Words> {
  const lists = { ...shared };
  for (const name of Object.keys(additions) as Name[]) lists[name] = `${additions[name]}, ${shared[name]}`;
  return lists;
}
