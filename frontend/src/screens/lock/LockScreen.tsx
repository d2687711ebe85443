import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Heading, Text } from '../../components/Text';
import { useHardwareBack } from '../../components/useHardwareBack';
import { WaveGlyph } from '../../components/wave/WaveGlyph';
import { useT } from '../../i18n/useT';
import { space } from '../../theme/sizes';

const MARK_SIZE = 112;

const leaveApp = (): void => BackHandler.exitApp();

interface LockScreenProps {
  /** False shows only the mark, as the app switcher's cover. */
  isLocked: boolean;
  onUnlock: () => void;
}

export function LockScreen({ isLocked, onUnlock }: LockScreenProps): ReactElement {
  const t = useT('lock');
  const appName = useT('common')('appName');
  const title = isLocked ? t('lockedTitle') : appName;
  useHardwareBack(leaveApp);
  useEffect(() => {
    // The keyboard's suggestions would show what was being typed.
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
      <Screen
        footer={isLocked && <Button icon={LockOpen} label={t('unlock')} onPress={onUnlock} />}
      >
        <Column centred gap="xl" style={styles.middle}>
          <WaveGlyph mood={null} size={MARK_SIZE} />
          <Column gap="sm">
            <Heading variant="title" centred>
              {title}
            </Heading>
            {isLocked && (
              <Text tone="muted" centred>
                {t('lockedBody')}
              </Text>
            )}
          </Column>
        </Column>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', padding: space.xl },
});
