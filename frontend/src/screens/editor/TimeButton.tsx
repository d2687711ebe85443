import {
  clockTimeOf,
  HOUR_MS,
  instantAt,
  localDateAt,
  minuteOfDayAt,
  minutesOf,
  type LocalDate,
  type LocalMoment,
} from '@pado/core/time/localTime';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { useT } from '../../i18n/useT';
import { currentMoment, today } from '../../services/time';
import { useDevice } from '../../store/useApp';
import type { Editor } from './useEditor';

interface TimeButtonProps {
  editor: Editor;
  /** A saved entry keeps the offset it was made in, wherever the phone is now. */
  fixedOffset?: number;
}

const HOURS_AGO = [1, 3];

function TimeChoice({ editor, fixedOffset }: TimeButtonProps): ReactElement {
  const t = useT('checkIn');
  const { clock, DateTimeField } = useDevice();
  const [isRefused, setIsRefused] = useState(false);
  const { createdAt, utcOffset } =
    useStore(editor.draft, (draft) => draft.moment) ?? currentMoment(clock);
  const date = localDateAt(createdAt, utcOffset);
  const minute = minuteOfDayAt(createdAt, utcOffset);
  const offsetAt = (instant: number): number => fixedOffset ?? clock.utcOffsetAt(instant);

  function choose(moment: LocalMoment | null): void {
    const isLater = moment !== null && moment.createdAt > clock.now();
    setIsRefused(isLater);
    if (!isLater) editor.draft.setState({ moment });
  }
  const chooseInstant = (instant: number): void =>
    choose({ createdAt: instant, utcOffset: offsetAt(instant) });
  const chooseWallClock = (day: LocalDate, time: number): void =>
    chooseInstant(instantAt(day, time, offsetAt));

  return (
    <>
      <Row wrap>
        <View style={styles.field}>
          <DateTimeField
            mode="date"
            label={t('time.date')}
            value={date}
            max={today(clock)}
            onChange={(day) => chooseWallClock(day, minute)}
          />
        </View>
        <View style={styles.field}>
          <DateTimeField
            mode="time"
            label={t('time.time')}
            value={clockTimeOf(minute)}
            onChange={(time) => chooseWallClock(date, minutesOf(time))}
          />
        </View>
      </Row>
      {fixedOffset === undefined && (
        <Row wrap>
          <Chip label={t('time.now')} onPress={() => choose(null)} />
          {HOURS_AGO.map((count) => (
            <Chip
              key={count}
              label={t('time.hoursAgo', { count })}
              onPress={() => chooseInstant(clock.now() - count * HOUR_MS)}
            />
          ))}
        </Row>
      )}
      {isRefused && <Notice isError text={t('time.notYet')} />}
    </>
  );
}

export function TimeButton(props: TimeButtonProps): ReactElement {
  const t = useT('checkIn');
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <IconButton icon={Clock} label={t('time.change')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={t('time.title')} onClose={close}>
        <TimeChoice {...props} />
        <Button label={useT('common')('done')} onPress={close} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1 } });
