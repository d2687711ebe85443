import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme/Theme';
import type { Tone } from './Text';

/** Decoration only: whatever holds it says that it is busy. */
export function Spinner({ tone = 'primary' }: { tone?: Tone }): ReactElement {
  return <ActivityIndicator aria-hidden color={useTheme().colours[tone]} />;
}
