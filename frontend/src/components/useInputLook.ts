import type { TextInputProps } from 'react-native';
import { useTheme } from '../theme/Theme';

/** What every text input takes from the theme, apart from its style. */
export function useInputLook(): TextInputProps {
  const { colours, scheme } = useTheme();
  return {
    allowFontScaling: false,
    keyboardAppearance: scheme,
    placeholderTextColor: colours.muted,
    cursorColor: colours.primary,
  };
}
