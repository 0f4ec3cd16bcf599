/** A phone has the whole app installed, and its store brings new releases. */
export function keepOfflineCopy(): void {}
