import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { PickerValue } from '../components/PickerValue';
import { Press } from '../components/Press';
import type { DateTimeFieldProps } from '../device/DateTimeField';
import { useLocale } from '../i18n/useT';
import { size } from '../theme/sizes';
import { useTheme } from '../theme/Theme';
import { clock } from './clock';
import { fromPicker, toPicker } from './pickerInstants';

const pickerFor = ({ mode, value, max, onChange }: DateTimeFieldProps) => ({
  mode,
  value: toPicker(mode, value, clock),
  maximumDate: max === undefined ? undefined : toPicker(mode, max, clock),
  onValueChange: (_event: unknown, picked: Date) => onChange(fromPicker(mode, picked, clock)),
});

/** iOS has a field of its own, which opens the picker in a popover. */
function CompactPicker(field: DateTimeFieldProps): ReactElement {
  return (
    <View style={styles.row}>
      <DateTimePicker
        {...pickerFor(field)}
        display="compact"
        locale={useLocale()}
        accentColor={useTheme().colours.primary}
        accessibilityLabel={field.label}
      />
    </View>
  );
}

function DialogButton(field: DateTimeFieldProps): ReactElement {
  return (
    // As a label, the name would replace the value in what TalkBack reads.
    <Press
      accessibilityHint={field.label}
      onPress={() => DateTimePickerAndroid.open(pickerFor(field))}
    >
      <PickerValue {...field} />
    </Press>
  );
}

export const DateTimeField = Platform.OS === 'ios' ? CompactPicker : DialogButton;

const styles = StyleSheet.create({
  row: { minHeight: size.touch, alignItems: 'center', justifyContent: 'center' },
});
