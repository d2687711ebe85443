import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../i18n/useT';
import { space } from '../theme/sizes';
import { Spinner } from './Spinner';

/** Most reads finish sooner, and a spinner that flashes looks like a fault. */
const PATIENCE_MS = 300;

export function Loading(): ReactElement {
  const t = useT('common');
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View accessible role="progressbar" aria-label={t('loading')} aria-busy style={styles.room}>
      {isSlow && <Spinner />}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 2 * space.hero, justifyContent: 'center' },
});
