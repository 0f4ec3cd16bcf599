import { registerRootComponent } from 'expo';
import type { Services } from '../services/services';
import { App } from './app';
import { start } from './start';

export function runApp(services: Services): void {
  const starting = start(services);
  registerRootComponent(() => <App starting={starting} />);
}
