import { expect, test } from 'vitest';
import { manifest } from './build-server';
import { lockfileFor } from './production-lock';

test("the built folder locks the server's libraries at their pinned versions, with theirs and no others", async () => {
  const { packages } = await lockfileFor(manifest);
  const versionOf = (name) => packages[`node_modules/${name}`]?.version;
  for (const [name, version] of Object.entries(manifest.dependencies)) expect(versionOf(name), name).toBe(version);
  expect(versionOf('pg-protocol')).toBeDefined();
  expect(['expo', 'typescript', 'vitest', 'maildev'].filter(versionOf)).toEqual([]);
});
