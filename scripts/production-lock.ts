import { readFile } from 'node:fs/promises';
import { join, posix } from 'node:path';
import { ROOT } from './run';

type Versions = Record<string, string>;

interface LockedPackage {
  version: string;
  dependencies?: Versions;
  optionalDependencies?: Versions;
  peerDependencies?: Versions;
  peerDependenciesMeta?: Record<string, { optional?: boolean }>;
}
type LockedPackages = Record<string, LockedPackage>;

function namesNeededBy(entry: LockedPackage): string[] {
  const peers = Object.keys(entry.peerDependencies ?? {}).filter(
    (name) => !entry.peerDependenciesMeta?.[name]?.optional,
  );
  return [...Object.keys({ ...entry.dependencies, ...entry.optionalDependencies }), ...peers];
}

/** As Node finds it: in the folder's own `node_modules`, or else in the nearest one above. */
function pathOf(name: string, folder: string, all: LockedPackages): string {
  const path = posix.join(folder, 'node_modules', name);
  return path in all || folder === '.' ? path : pathOf(name, posix.dirname(folder), all);
}

/** The part of the checkout's lockfile that a manifest needs, so that what is deployed is what was tested. */
export async function lockfileFor(manifest: LockedPackage & { name: string }) {
  const checkout = JSON.parse(await readFile(join(ROOT, 'package-lock.json'), 'utf8'));
  const all: LockedPackages = checkout.packages;
  const { name, version, dependencies } = manifest;
  const packages: LockedPackages = { '': { version, dependencies } };

  function addNeedsOf(entry: LockedPackage, folder: string) {
    for (const path of namesNeededBy(entry).map((needed) => pathOf(needed, folder, all))) {
      if (!all[path] || packages[path]) continue;
      packages[path] = all[path];
      addNeedsOf(all[path], path);
    }
  }
  addNeedsOf(manifest, '.');
  return { ...checkout, name, version, packages };
}
