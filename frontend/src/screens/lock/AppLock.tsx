import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Stack';
import { appLockOf } from '../../services/lock/appLock';
import { useSession } from '../../store/useSession';
import { useWatched } from '../../store/useWatched';
import { LockScreen } from './LockScreen';

/** The app carries on underneath, so a draft is kept and a tapped prompt is waiting on unlock. */
export function AppLock({ children }: { children: ReactNode }): ReactElement {
  const lock = appLockOf(useSession());
  const state = useWatched(lock);
  const isHidden = state !== 'open';
  return (
    <Column grow>
      <Column grow collapsable={false} aria-hidden={isHidden} style={isHidden && styles.hidden}>
        {children}
      </Column>
      {isHidden && <LockScreen isLocked={state === 'locked'} onUnlock={() => void lock.unlock()} />}
    </Column>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
