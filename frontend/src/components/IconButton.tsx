import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { radius, size } from '../theme/sizes';
import { themedStyles } from '../theme/themedStyles';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Press } from './Press';

interface IconButtonProps extends Action {
  icon: LucideIcon;
  /** Without the ring, for use inside a card. */
  bare?: boolean;
  disabled?: boolean;
}

export function IconButton({ label, icon, bare, ...rest }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Press {...rest} aria-label={label} style={[styles.target, !bare && styles.ring]}>
      <Icon of={icon} tone={bare ? 'muted' : 'ink'} />
    </Press>
  );
}

const useStyles = themedStyles(({ surfaces }) => ({
  target: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: surfaces.outlined,
}));
