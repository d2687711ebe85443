import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { radius, size, space } from '../theme/sizes';
import { themedStyles } from '../theme/themedStyles';
import { Column, Row } from './Stack';
import { Caption, Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useInputLook } from './useInputLook';

/** There is no `maxLength`: it breaks the Korean syllable being composed. */
interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  error?: string;
  /** Beside the label: "120 / 500". */
  counter?: string;
  /** Lets the sheet that holds it rise with the keyboard. */
  isInSheet?: boolean;
}

export function TextField({
  label,
  error,
  counter,
  isInSheet,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const Input = isInSheet ? BottomSheetTextInput : TextInput;
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Row spread>
        <Caption aria-hidden weight="medium">
          {label}
        </Caption>
        <Caption tabular>{counter}</Caption>
      </Row>
      <Input
        aria-label={label}
        {...useInputLook()}
        {...input}
        onFocus={(event) => {
          setIsFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          input.onBlur?.(event);
        }}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.refused,
          style,
        ]}
      />
      {error !== undefined && (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      )}
    </Column>
  );
}

const useStyles = themedStyles(({ colours, surfaces, font }) => ({
  input: {
    ...font('subheading', 'regular'),
    minHeight: size.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    ...surfaces.outlined,
    color: colours.ink,
  },
  multiline: { minHeight: 2.5 * size.button, textAlignVertical: 'top' },
  focused: {
    borderColor: colours.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: colours.primary,
  },
  refused: { borderColor: colours.danger, outlineColor: colours.danger },
}));
