/** Whoever asks for a key while work on it is under way shares that work. */
export function createSingleFlight<Result>() {
  const running = new Map<string, Promise<Result>>();
  return {
    has: (key: string) => running.has(key),
    run(key: string, work: () => Promise<Result>): Promise<Result> {
      const flight = running.get(key) ?? work().finally(() => running.delete(key));
      running.set(key, flight);
      return flight;
    },
  };
}
