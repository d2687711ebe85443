import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isHealthDataAvailableAsync,
  queryCategorySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import type { Period } from '@pado/core/health/sleep';
import { Linking } from 'react-native';
import type { HealthSource } from '../device/HealthSource';
import type { Permission } from '../device/Permission';

const STEPS = 'HKQuantityTypeIdentifierStepCount';
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const ACCESS = { toRead: [STEPS, SLEEP] } as const;

const ASLEEP = [
  CategoryValueSleepAnalysis.asleepUnspecified,
  CategoryValueSleepAnalysis.asleepCore,
  CategoryValueSleepAnalysis.asleepDeep,
  CategoryValueSleepAnalysis.asleepREM,
];

const during = ({ start, end }: Period) => ({
  date: { startDate: new Date(start), endDate: new Date(end) },
});

/** HealthKit tells only whether it has asked, never what the answer was. */
async function permission(): Promise<Permission> {
  if (!(await isHealthDataAvailableAsync())) return 'denied';
  const status = await getRequestStatusForAuthorization(ACCESS);
  return status === AuthorizationRequestStatus.unnecessary ? 'granted' : 'unasked';
}

export const healthKit: HealthSource = {
  isAvailable: isHealthDataAvailableAsync,
  permission,
  async requestPermission() {
    if ((await permission()) === 'unasked') await requestAuthorization(ACCESS);
    return permission();
  },
  async steps(period) {
    // A collection splits a walk that spans midnight; a plain sum would give it to both days.
    const days = await queryStatisticsCollectionForQuantity(
      STEPS,
      ['cumulativeSum'],
      new Date(period.start),
      { day: 1 },
      { filter: during(period), unit: 'count' },
    );
    const day = days.find(({ startDate }) => startDate?.getTime() === period.start);
    return day?.sumQuantity ? Math.round(day.sumQuantity.quantity) : null;
  },
  async sleep(period) {
    const samples = await queryCategorySamples(SLEEP, { filter: during(period), limit: 0 });
    return samples
      .filter(({ value }) => ASLEEP.includes(value))
      .map(({ startDate, endDate }) => ({ start: startDate.getTime(), end: endDate.getTime() }));
  },
  openSettings: () => Linking.openURL('x-apple-health://'),
};
