import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DateTimeFieldProps } from '../device/DateTimeField';
import { useFormat } from '../i18n/useT';
import { radius, size, space } from '../theme/sizes';
import { themedStyles } from '../theme/themedStyles';
import { Text } from './Text';

/** What a date or time field looks like while its picker is closed. */
export function PickerValue({
  mode,
  value,
}: Pick<DateTimeFieldProps, 'mode' | 'value'>): ReactElement {
  const format = useFormat();
  return (
    <View style={useStyles().field}>
      <Text weight="semibold" centred>
        {mode === 'time' ? format.clockTime(value) : format.date(value, 'dayWithYear')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  field: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colours.soft,
  },
}));
