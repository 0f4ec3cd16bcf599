// sonner-native would bring all of Reanimated into the web's first load.
export { toast as sonner } from 'sonner';
