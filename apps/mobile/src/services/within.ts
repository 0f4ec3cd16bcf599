/** What the work gives, or `undefined` if it is late. Some calls to a device never settle. */
export const within = <Outcome>(deadlineMs: number, work: Promise<Outcome>) =>
  new Promise<Outcome | undefined>((resolve, reject) => {
    const timer = setTimeout(() => resolve(undefined), deadlineMs);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
