import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, size } from '../theme/sizes';
import { themedStyles } from '../theme/themedStyles';
import { Icon } from './Icon';

export function IconTile({ of }: { of: LucideIcon }): ReactElement {
  return (
    <View style={useStyles().tile}>
      <Icon of={of} tone="primary" />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  tile: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.primaryTint,
  },
}));
