import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../i18n/useT';
import { space } from '../theme/sizes';
import { Button, type Action } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetProps {
  body: string;
  confirm: Action;
  cancelLabel?: string;
  isDestructive?: boolean;
  busy?: boolean;
}

export function ConfirmSheet({
  body,
  confirm,
  cancelLabel,
  isDestructive,
  busy,
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const t = useT('common');
  return (
    <Sheet {...sheet}>
      <Text tone="muted">{body}</Text>
      {children}
      <Button
        {...confirm}
        look={isDestructive ? 'danger' : 'primary'}
        busy={busy}
        style={styles.confirm}
      />
      <Button look="soft" label={cancelLabel ?? t('cancel')} onPress={sheet.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ confirm: { marginTop: space.sm } });
