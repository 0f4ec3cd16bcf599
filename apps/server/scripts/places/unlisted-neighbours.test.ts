import { fold } from '@weather/core/fold';
import { expect, test } from 'vitest';
import { loadDirectory } from '../../src/features/places/directory';
import { UNLISTED_NEIGHBOURS } from './unlisted-neighbours';

const places = loadDirectory();
const entries = Object.entries(UNLISTED_NEIGHBOURS).flatMap(([id, names]) => names.map((name) => ({ id, name })));

test("an unlisted town's name finds its neighbour in the neighbour's region", () => {
  const lost = entries.filter(({ id, name }) => {
    const { region, country } = places.byId(id, 'en');
    return !places.named(fold(name), fold(region ?? country)).some((place) => place.id === id);
  });
  expect(lost).toEqual([]);
});

test('no neighbour comes before a listed town of that name', () => {
  const usurpers = entries.filter(({ id, name }) => {
    const meanings = places.named(fold(name));
    const rank = meanings.findIndex((place) => place.id === id);
    return rank >= 0 && meanings.slice(rank + 1).some(({ kind, alias }) => kind === 'town' && !alias);
  });
  expect(usurpers).toEqual([]);
});

test('a region tells an unlisted town from its listed namesake', () => {
  expect(places.search('Whitby, Ontario', 'en')[0]).toMatchObject({ name: 'Oshawa' });
});
