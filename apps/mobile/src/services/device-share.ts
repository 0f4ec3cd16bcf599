import { Platform, Share } from 'react-native';
import type { ShareLink } from './share';

export const shareOnDevice: ShareLink = async ({ title, url }) => {
  // Android shares the message alone.
  await Share.share(Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` });
  return 'offered';
};
