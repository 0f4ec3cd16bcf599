import { join } from 'node:path';
import { writeList } from '../../src/features/places/list-file';
import { runEntry, StartupError } from '../../src/platform/startup';
import { readChinese } from './chinese';
import { writeFoldTable } from './fold-table';
import { readDump } from './geonames';

await runEntry(async () => {
  const [folder] = process.argv.slice(2);
  if (!folder)
    throw new StartupError('Name the folder of dumps that docs/places.md describes: npm run places -- <folder>');

  const chinese = await readChinese(join(folder, 'opencc'));
  await writeFoldTable(chinese);
  // Loaded only now, so that names are folded by the table that was just written.
  const { pack } = await import('./pack');
  const list = pack(await readDump(folder), chinese);
  writeList(list);
  console.log(`Wrote ${list.towns.id.length} towns under ${list.townNames.owner.length} names.`);
});
