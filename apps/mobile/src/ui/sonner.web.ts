// sonner-native would bring all of Reanimated with it.
import type { Toaster, toast } from 'sonner';

let onLoad: ((toaster: typeof Toaster) => void) | undefined;

/** The library is no part of the first load. A toast that comes before its toaster is shown once that mounts. */
export function withSonner(show?: (sonner: typeof toast) => unknown): void {
  import('sonner').then(
    (library) => {
      onLoad?.(library.Toaster);
      show?.(library.toast);
    },
    // Offline. The next toast tries again.
    () => undefined,
  );
}

/** The first touch loads it ahead of need, since a toast may have to say that the network has gone. */
export function awaitToaster(listener: typeof onLoad): void {
  onLoad = listener;
  for (const type of ['pointerdown', 'keydown'])
    addEventListener(type, () => withSonner(), { capture: true, once: true });
}
