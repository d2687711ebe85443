import { dayPartAt, minuteOfDayAt } from '@pado/core/time/localTime';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column } from '../../components/Stack';
import { Caption, Heading } from '../../components/Text';
import { HeroWave } from '../../components/wave/HeroWave';
import { listLatestEntries } from '../../database/entries';
import { useFormat, useT } from '../../i18n/useT';
import { currentMoment } from '../../services/time';
import { useClockReading, useToday } from '../../store/useClock';
import { useLocalQuery } from '../../store/useLocalQuery';
import { space } from '../../theme/sizes';

const NOON = 12 * 60;
const WAVE_SHARE_OF_HEIGHT = 0.17;

/** The latest check-in as moving water, over the date and a greeting. */
export function Greeting(): ReactElement {
  const t = useT('home');
  const format = useFormat();
  const today = useToday();
  const size = Math.round(useWindowDimensions().height * WAVE_SHARE_OF_HEIGHT);
  const dayPart = useClockReading((clock) => {
    const { createdAt, utcOffset } = currentMoment(clock);
    const part = dayPartAt(createdAt, utcOffset);
    // The statistics' afternoon starts at 11, but nobody says "Good afternoon" then.
    return part === 'afternoon' && minuteOfDayAt(createdAt, utcOffset) < NOON ? 'morning' : part;
  });
  const latest = useLocalQuery({
    key: ['latestEntry'],
    topics: ['entry'],
    read: ({ db }) => db.read((sql) => listLatestEntries(sql, 1)),
  });

  return (
    <Column centred style={styles.greeting}>
      <View style={[styles.wave, { height: size }]}>
        {!latest.isPending && <HeroWave mood={latest.data?.[0] ?? null} size={size} />}
      </View>
      <Caption centred>{format.date(today, 'long')}</Caption>
      <Heading variant="title" centred>
        {t(`greeting.${dayPart}`)}
      </Heading>
    </Column>
  );
}

const styles = StyleSheet.create({
  greeting: { paddingVertical: space.xs },
  wave: { marginTop: space.sm, marginBottom: space.md },
});
