import { sonner } from './sonner';

const UNDO_MS = 8000;

export const toast = {
  success(text: string): void {
    sonner.success(text);
  },
  error(text: string): void {
    sonner.error(text);
  },
  undo(text: string, { label, onPress }: { label: string; onPress(): void }): void {
    const onClick = () => {
      sonner.dismiss(id);
      onPress();
    };
    const id = sonner(text, { action: { label, onClick }, duration: UNDO_MS });
  },
};
