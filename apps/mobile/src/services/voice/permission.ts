type Check = () => Promise<{ granted: boolean }>;

/** Looks before it asks: Android can pause the app even for what it has granted, which would end a held touch. */
export const isPermitted = async (look: Check, ask: Check) => (await look()).granted || (await ask()).granted;
