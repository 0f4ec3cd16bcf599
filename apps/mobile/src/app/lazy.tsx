import { type ComponentType, useEffect, useState } from 'react';

/**
 * Loads a screen's code when it first opens. React's own `lazy` would hold the screen back for 300 ms
 * however fast it came, and would never try a failed load again.
 */
export function lazy<Props extends object>(load: () => Promise<{ default: ComponentType<Props> }>) {
  let Loaded: ComponentType<Props> | undefined;

  // biome-ignore lint/correctness/noComponentHookFactories: each screen is made once, when its table loads.
  return function LazyScreen(props: Props) {
    const [{ error }, settle] = useState<{ error?: unknown }>({});
    useEffect(() => {
      if (Loaded) return;
      load().then(
        (module) => {
          Loaded = module.default;
          settle({});
        },
        (error) => settle({ error }),
      );
    }, []);

    if (error) throw error;
    return Loaded ? <Loaded {...props} /> : null;
  };
}
