import { EMAIL_CODE_DIGITS } from '@pado/core/api/auth';
import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { radius, size, space } from '../../theme/sizes';
import { useTheme } from '../../theme/Theme';
import { themedStyles } from '../../theme/themedStyles';

const PLACES = Array.from({ length: EMAIL_CODE_DIGITS }, (_, place) => place);

/** Lets a whole line be pasted from the mail. */
const digitsIn = (text: string): string =>
  text.normalize('NFKC').replace(/\D/g, '').slice(0, EMAIL_CODE_DIGITS);

interface CodeFieldProps {
  label: string;
  code: string;
  onChange: (code: string) => void;
}

/** The boxes are a picture over one real field, so paste, autofill and screen readers all work. */
export function CodeField({ label, code, onChange }: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <TextInput
        aria-label={label}
        value={code}
        selection={{ start: code.length, end: code.length }}
        onChangeText={(text) => onChange(digitsIn(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        keyboardAppearance={useTheme().scheme}
        autoComplete="one-time-code"
        autoFocus
        style={styles.input}
      />
      <Row aria-hidden style={styles.boxes}>
        {PLACES.map((place) => (
          <View key={place} style={[styles.box, isFocused && place === code.length && styles.next]}>
            <Text variant="title" tabular>
              {code[place]}
            </Text>
          </View>
        ))}
      </Row>
    </View>
  );
}

const useStyles = themedStyles(({ colours, surfaces }) => ({
  field: { marginVertical: space.sm },
  input: {
    position: 'absolute',
    inset: 0,
    color: colours.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  boxes: { pointerEvents: 'none', backgroundColor: colours.background },
  box: {
    flex: 1,
    height: size.button + space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    ...surfaces.outlined,
  },
  next: { borderWidth: 2, borderColor: colours.primary },
}));
