import { Counter, Gauge, Registry } from 'prom-client';

/** Labels come from closed sets, such as a route or a provider, and never from a caller. */
export function createMetrics() {
  const registry = new Registry();
  return {
    registry,
    counter: <Label extends string>(name: string, help: string, labelNames: Label[] = []) =>
      new Counter({ name: `weather_${name}_total`, help, labelNames, registers: [registry] }),
    /** `read` is called at each scrape. */
    gauge: (name: string, help: string, read: () => number | Promise<number>) =>
      new Gauge({
        name: `weather_${name}`,
        help,
        registers: [registry],
        async collect() {
          this.set(await read());
        },
      }),
  };
}
export type Metrics = ReturnType<typeof createMetrics>;
