import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type Action } from '../../components/Button';
import { space } from '../../theme/sizes';

/** A quiet button that lines up with the text above it. */
export function CardLink(props: Action & { icon: LucideIcon }): ReactElement {
  return <Button {...props} compact look="plain" style={styles.link} />;
}

const styles = StyleSheet.create({
  link: { justifyContent: 'flex-start', paddingHorizontal: 0, marginVertical: -space.sm },
});
