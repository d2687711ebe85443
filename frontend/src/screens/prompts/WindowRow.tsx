import type { PromptWindow } from '@pado/core/model/promptWindow';
import { windowLength } from '@pado/core/prompts/promptDay';
import { dayPartAt, MINUTE_MS, minutesOf } from '@pado/core/time/localTime';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { DAY_PART_ICONS } from '../../components/moodIcons';
import { Row } from '../../components/Stack';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useFormat, useT } from '../../i18n/useT';
import { useDevice } from '../../store/useApp';
import { useTheme } from '../../theme/Theme';

interface WindowRowProps {
  window: PromptWindow;
  number: number;
  onChange: (window: PromptWindow) => void;
  /** Absent for the only window, which can be switched off but not removed. */
  onRemove?: () => void;
}

function useLengthText(window: PromptWindow): string {
  const t = useT('prompts');
  const length = useFormat().duration(windowLength(window));
  if (window.start === window.end) return t('window.fixed');
  return window.end < window.start ? t('window.overnight', { length }) : length;
}

export function WindowRow({ window, number, onChange, onRemove }: WindowRowProps): ReactElement {
  const t = useT('prompts');
  const { DateTimeField } = useDevice();
  const { isNarrow } = useTheme();
  const middle = minutesOf(window.start) + windowLength(window) / 2;

  const field = (edge: 'start' | 'end'): ReactElement => (
    <View style={styles.field}>
      <DateTimeField
        mode="time"
        label={t(`window.${edge}`, { number })}
        value={window[edge]}
        onChange={(time) => onChange({ ...window, [edge]: time })}
      />
    </View>
  );

  return (
    <SwitchRow
      icon={DAY_PART_ICONS[dayPartAt(middle * MINUTE_MS, 0)]}
      label={t('window.name', { number })}
      value={useLengthText(window)}
      isOn={window.enabled}
      onChange={(enabled) => onChange({ ...window, enabled })}
    >
      <Row gap="xs">
        <Row grow wrap gap={isNarrow ? 'xs' : 'sm'}>
          {field('start')}
          <Text tone="muted">{t('window.to')}</Text>
          {field('end')}
        </Row>
        {onRemove && (
          <IconButton
            bare
            atEnd
            icon={Trash2}
            label={t('window.remove', { number })}
            onPress={onRemove}
          />
        )}
      </Row>
    </SwitchRow>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1 } });
