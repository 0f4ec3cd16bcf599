import { withSonner } from './sonner';

const UNDO_MS = 8000;

/** Toasts stand below the header, so that Back stays within reach. */
export const TOAST_TOP = 64;

export const toast = {
  success(text: string): void {
    withSonner((sonner) => sonner.success(text));
  },
  error(text: string): void {
    withSonner((sonner) => sonner.error(text));
  },
  undo(text: string, { label, onPress }: { label: string; onPress(): void }): void {
    withSonner((sonner) => {
      const onClick = () => {
        sonner.dismiss(id);
        onPress();
      };
      const id = sonner(text, { action: { label, onClick }, duration: UNDO_MS });
    });
  },
};
