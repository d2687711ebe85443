import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { radius, size, space } from '../theme/sizes';
import { themedStyles } from '../theme/themedStyles';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Press } from './Press';

interface IconButtonProps extends Action {
  icon: LucideIcon;
  /** Without the ring, for use inside a card. */
  bare?: boolean;
  /** Lines a bare icon, not its touch target, up with the end of its row. */
  atEnd?: boolean;
  disabled?: boolean;
}

export function IconButton({ label, icon, bare, atEnd, ...rest }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Press
      {...rest}
      aria-label={label}
      style={[styles.target, !bare && styles.ring, atEnd && styles.atEnd]}
    >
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
  atEnd: { marginRight: -space.md },
}));
