import { describe, expect, it } from 'vitest';
import { createFakeClock } from '../../../test/fakes/clock';
import { fromPicker, toPicker } from './pickerInstants';

const ZONES = ['Asia/Seoul', 'America/New_York', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'];

describe.each(ZONES)('a picker in %s, on the day New York skips an hour', (timeZone) => {
  const clock = createFakeClock();
  clock.flyTo(timeZone);
  clock.setTime('2027-03-14T12:00Z');

  it.each([
    ['date', '2027-03-14'],
    ['date', '2026-12-31'],
    ['time', '00:00'],
    ['time', '02:30'],
    ['time', '23:59'],
  ])('shows the %s %s and gives it back', (mode, value) => {
    const instant = toPicker(mode, value, clock);
    expect(instant.toLocaleString('sv-SE', { timeZone })).toContain(value);
    expect(fromPicker(mode, instant, clock)).toBe(value);
  });
});
