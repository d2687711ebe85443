import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/themedStyles';

/** The hairline under which scrolling content disappears. */
export function ScrollEdge({ at }: { at: 'top' | 'bottom' }): ReactElement {
  return <View style={[useStyles().edge, { [at]: 0 }]} />;
}

const useStyles = themedStyles(({ colours }) => ({
  edge: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colours.hairline },
}));
