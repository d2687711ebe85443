import type { Period } from '@pado/core/health/sleep';
import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  type RecordResult,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
} from 'react-native-health-connect';
import type { HealthSource } from '../device/HealthSource';

const RECORD_TYPES = ['Steps', 'SleepSession'] as const;
type RecordType = (typeof RECORD_TYPES)[number];

const ASLEEP: number[] = [
  SleepStageType.SLEEPING,
  SleepStageType.LIGHT,
  SleepStageType.DEEP,
  SleepStageType.REM,
];

const during = ({ start, end }: Period) => ({
  operator: 'between' as const,
  startTime: new Date(start).toISOString(),
  endTime: new Date(end).toISOString(),
});

async function connect(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

/** The user may allow one type and refuse the other, and reading a refused type throws. */
async function readableTypes(): Promise<RecordType[]> {
  const granted = await getGrantedPermissions();
  return RECORD_TYPES.filter((type) => granted.some(({ recordType }) => recordType === type));
}

/** A session that tells nothing of its stages counts whole. */
function stretchesAsleep(session: RecordResult<'SleepSession'>): Period[] {
  const stages = session.stages?.filter(({ stage }) => stage !== SleepStageType.UNKNOWN) ?? [];
  const asleep = stages.length ? stages.filter(({ stage }) => ASLEEP.includes(stage)) : [session];
  return asleep.map(({ startTime, endTime }) => ({
    start: Date.parse(startTime),
    end: Date.parse(endTime),
  }));
}

export const healthConnect: HealthSource = {
  isAvailable: connect,
  async permission() {
    if (!(await connect())) return 'denied';
    // A refusal shows only in the answer to a request.
    return (await readableTypes()).length > 0 ? 'granted' : 'unasked';
  },
  async requestPermission() {
    if (!(await connect())) return 'denied';
    await requestPermission(RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType })));
    return (await readableTypes()).length > 0 ? 'granted' : 'denied';
  },
  async steps(period) {
    if (!(await readableTypes()).includes('Steps')) return null;
    const total = await aggregateRecord({ recordType: 'Steps', timeRangeFilter: during(period) });
    // A day without data adds up to 0, from no source.
    return total.dataOrigins.length > 0 ? total.COUNT_TOTAL : null;
  },
  async sleep(period) {
    if (!(await readableTypes()).includes('SleepSession')) return [];
    const timeRangeFilter = during(period);
    const asleep: Period[] = [];
    let pageToken: string | undefined;
    do {
      const page = await readRecords('SleepSession', { timeRangeFilter, pageToken });
      asleep.push(...page.records.flatMap(stretchesAsleep));
      pageToken = page.pageToken;
    } while (pageToken);
    return asleep;
  },
  openSettings: () => Promise.resolve(openHealthConnectSettings()),
};
