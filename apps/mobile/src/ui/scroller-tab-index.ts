import { Platform } from 'react-native';

/** Lets a browser's keyboard reach a scroller that holds no control. On Android it would become a stop for TalkBack. */
export const SCROLLER_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;
