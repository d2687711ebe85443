import { useEffect, type ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { radius, size, space } from '../theme/sizes';
import { themedStyles } from '../theme/themedStyles';
import { Arrive } from './Arrive';
import type { Action } from './Button';
import { Press } from './Press';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const SHOWN_MS = 4000;
/** Clear of the tab bar's raised button, and of a pinned footer. */
const LIFT = 88;

interface ToastProps {
  text: string;
  action?: Action;
}

export function Toast({ text, action }: ToastProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(text);
  return (
    <Arrive style={[styles.toast, !action && styles.untouchable]}>
      <Text role="status" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Press onPress={action.onPress} style={styles.action}>
          <Text weight="semibold" style={styles.actionText}>
            {action.label}
          </Text>
        </Press>
      )}
    </Arrive>
  );
}

const useMessage = create<{ text: string } | null>(() => null);

/** Shows a short message over whichever screen is open. */
export function showToast(text: string): void {
  useMessage.setState({ text }, true);
}

/** Floats the current message, and any lasting toast given as a child. */
export function ToastHost({ children }: { children?: ReactElement | null }): ReactElement {
  const styles = useStyles();
  const message = useMessage();
  const bottom = useSafeAreaInsets().bottom + LIFT;
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => useMessage.setState(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message]);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={LIFT}
      style={[styles.host, { bottom }]}
    >
      {message && <Toast {...message} />}
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colours, gutter }) => ({
  host: {
    position: 'absolute',
    left: gutter,
    right: gutter,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colours.ink,
    boxShadow: `0 6px 16px ${colours.shadow}`,
  },
  untouchable: { pointerEvents: 'none' },
  text: {
    flex: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    color: colours.background,
  },
  action: { minHeight: size.button, justifyContent: 'center', paddingHorizontal: space.lg },
  actionText: { color: colours.primaryTint, textDecorationLine: 'underline' },
}));
