import { View, type ViewProps } from 'react-native';

/** A screen's outermost view. Phones move a screen reader's focus between screens themselves. */
export const MainRegion = (props: ViewProps) => <View role="main" {...props} />;
