/** Browsers route sound themselves. */
export async function enterPlaybackMode(): Promise<void> {}
