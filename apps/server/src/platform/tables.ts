/** Every table. Each feature adds its own in its `tables.ts`, with `declare module`. */
// biome-ignore lint/suspicious/noEmptyInterface: only an interface can be added to
export interface Tables {}
