import { DARK } from '../../../ui/theme';

/** The room for the moving picture: all that the controls leave, and dark in both themes. */
export const STAGE = { flexGrow: 1, minHeight: 220, backgroundColor: DARK.skies.night[0] } as const;
