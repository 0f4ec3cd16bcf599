import { toast } from 'sonner-native';

export const withSonner = (show: (sonner: typeof toast) => unknown): void => void show(toast);
