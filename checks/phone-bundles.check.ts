import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { LANGS } from '@weather/core';
import { build } from 'esbuild';
import expoModules from 'expo/bundledNativeModules.json';
import { beforeAll, describe, expect, test } from 'vitest';
import { dependencies } from '../apps/mobile/package.json';
import { MOBILE, QUIET_EXPO, ROOT, run } from '../scripts/run';

const BUILT = process.env.BUILD_FOLDER ?? resolve(ROOT, 'dist');
const PHONES = resolve(ROOT, '.cache/phones');
const STAND_IN = /(apps|packages)\/[^/]+\/(dev|test)\/|\.test\.tsx?$|node_modules\/msw\//;

const read = (...path) => readFileSync(join(...path), 'utf8');
const sortedSet = (items) => [...new Set(items)].sort();
const folderOf = (library) => [MOBILE, ROOT].map((root) => join(root, 'node_modules', library)).find(existsSync);

const mappedSources = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(read(folder, name)).sources);

describe('a production bundle holds no stand-in', () => {
  const exportArguments = ['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', PHONES];
  beforeAll(() => run('expo', exportArguments, { cwd: MOBILE, env: QUIET_EXPO }), 900_000);

  test.each([
    ['iOS', () => mappedSources(join(PHONES, '_expo/static/js/ios'))],
    ['Android', () => mappedSources(join(PHONES, '_expo/static/js/android'))],
    ['web', () => mappedSources(join(BUILT, 'web'))],
    // esbuild heads each module with its path.
    ['server', () => read(BUILT, 'server/main.js').match(/^\/\/ \S+$/gm)],
  ])('%s', (_, sourcesOf) => {
    const sources = sourcesOf();
    expect(sources).toContainEqual(expect.stringContaining('packages/core/src/time.ts'));
    expect(sources.filter((source) => STAND_IN.test(source))).toEqual([]);
  });
});

describe('the native configuration asks only for what we use', () => {
  let config;
  beforeAll(() => {
    const options = { cwd: MOBILE, env: { ...process.env, ...QUIET_EXPO } };
    config = JSON.parse(execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], options));
  });

  test('on iOS, with a prompt in each language', () => {
    const { infoPlist } = config._internal.modResults.ios;
    const prompts = sortedSet(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')));
    expect(prompts).toEqual([
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSSpeechRecognitionUsageDescription',
    ]);
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
    for (const prompt of prompts)
      expect(sortedSet(Object.values(config.locales).map(({ ios }) => ios[prompt]))).toHaveLength(LANGS.length);
  });

  test("on Android, with the libraries' own manifests merged in", () => {
    const ours = config._internal.modResults.android.manifest.manifest['uses-permission'];
    const theirs = Object.keys(dependencies)
      .map((library) => join(folderOf(library), 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .flatMap((manifest) => read(manifest).match(/(?<=<uses-permission\s+android:name=")[^"]+/g) ?? []);
    const asked = [...ours.map(({ $ }) => $['android:name']), ...theirs]
      .filter((name) => !config.android.blockedPermissions.includes(name))
      .map((name) => name.replace('android.permission.', ''));
    expect(sortedSet(asked)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });
});

/** Expo Go has expo-notifications, but without remote pushes. */
const isInExpoGo = (library) => library === 'expo' || (library in expoModules && library !== 'expo-notifications');

async function missingFromExpoGo(entry) {
  const libraries = Object.keys(dependencies).filter((name) => !name.startsWith('@weather/'));
  const entryPoints = [join(MOBILE, entry)];
  const { metafile } = await build({ entryPoints, bundle: true, write: false, metafile: true, external: libraries });
  // The entry guards each of its dynamic imports itself.
  const imported = Object.values(metafile.inputs)
    .flatMap(({ imports }) => imports)
    .filter(({ kind }) => kind !== 'dynamic-import')
    .map(({ path }) => `${path}/`);
  return libraries
    .filter((library) => imported.some((path) => path.startsWith(`${library}/`)))
    .filter((library) => existsSync(join(folderOf(library), 'android')) && !isInExpoGo(library));
}

test('only the production entry needs native modules that Expo Go lacks', async () => {
  expect(await missingFromExpoGo('dev/index.ts')).toEqual([]);
  expect(await missingFromExpoGo('index.ts')).toContain('expo-speech-recognition');
});
