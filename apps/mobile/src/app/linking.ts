import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { Routes } from '../screens/routes';
import { SCREENS } from './screens';

const stateOf: typeof getStateFromPath = (path, config) => {
  const main = { routes: [{ name: 'Main' }] };
  try {
    return getStateFromPath(path, config) ?? main;
  } catch {
    // A link that was cut in the middle of an escape cannot be decoded.
    return main;
  }
};

export const createLinking = (serverUrl: string): LinkingOptions<Routes> => ({
  prefixes: [serverUrl],
  config: {
    initialRouteName: 'Main',
    screens: Object.fromEntries(Object.entries(SCREENS).map(([name, { path }]) => [name, path])),
  },
  getStateFromPath: stateOf,
  // With no action a link replaces the whole stack, so Back leads to Main from a warm start too.
  getActionFromState: () => undefined,
});
