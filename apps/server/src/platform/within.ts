/** What the work gives, or `undefined` if it takes longer than `ms`. The work itself goes on. */
export function unlessLate<Result>(ms: number, work: Promise<Result>): Promise<Result | undefined> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, ms, undefined);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** The same for work that can be done without: a failure also gives `undefined`. */
export const within = <Result>(ms: number, work: Promise<Result>) => unlessLate(ms, work).catch(() => undefined);
