import { Counter, Registry } from 'prom-client';

/** Labels come from closed sets, such as a route or a provider, and never from a caller. */
export function createMetrics() {
  const registry = new Registry();
  return {
    registry,
    counter: <Label extends string>(name: string, help: string, labelNames: Label[] = []) =>
      new Counter({ name: `weather_${name}_total`, help, labelNames, registers: [registry] }),
  };
}
export type Metrics = ReturnType<typeof createMetrics>;
