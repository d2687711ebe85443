import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckMark } from './CheckMark';
import { ListRow, type ListRowProps } from './ListRow';
import type { Option, SegmentsProps } from './Segments';

interface ChoiceRowsProps<Value> extends SegmentsProps<Value> {
  options: readonly (Option<Value> & Pick<ListRowProps, 'icon' | 'detail'>)[];
}

/** One choice inside a `ListGroup`, among options too many or too long for `Segments`. */
export function ChoiceRows<Value extends string>({
  label,
  options,
  value: chosen,
  onChange,
}: ChoiceRowsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(({ value, ...row }) => (
        <ListRow
          key={value}
          {...row}
          role="radio"
          aria-checked={value === chosen}
          haptic="tick"
          trailing={<CheckMark isOn={value === chosen} />}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}
