export { toast as sonner } from 'sonner-native';
