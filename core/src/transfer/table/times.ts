/** What phones in various languages put beside a time, in lower case without stops or spaces. */
const BEFORE_NOON =
  'am a 오전 午前 上午 早上 清晨 凌晨 vorm öö sa pg fm ap dop de πμ дп ص قظ'.split(' ');
const AFTER_NOON =
  'pm p 오후 午後 下午 中午 傍晚 晚上 nachm ös ch ptg em ip odp du μμ пп م بظ'.split(' ');
const ON_24_HOURS = ['', 'h', 'uhr', 'kl', 'klo', 'ч', 'น'];

const CLOCK = /^(\D*)(\d{1,2}) ?[:.h시時] ?(\d\d)[분分]?(?:[:.](\d\d)(?:[.,](\d+))?)?(\D*)$/;
const ZONE = / ?(?:z|utc|gmt|(?:utc|gmt)?([+-])(\d\d?):?(\d\d)?)$/;

export interface ClockTime {
  minuteOfDay: number;
  milliseconds: number;
  /** Null when the text names no zone. */
  utcOffset: number | null;
}

/** Reads `21:05`, `9:05 p.m.`, `오후 9:05` or `21:05:30+09:00`. An unknown word is never guessed at. */
export function readTime(text: string): ClockTime | null {
  const lowered = text.toLowerCase();
  const zone = ZONE.exec(lowered);
  const match = CLOCK.exec(lowered.slice(0, zone?.index));
  if (!match) return null;

  const [, before, hours, minutes, seconds = '0', fraction = '0', after] = match;
  const hour = hourOfDay(Number(hours), `${before}${after}`.replace(/[.\s]/g, ''));
  if (hour === null || Number(minutes) > 59 || Number(seconds) > 59) return null;
  return {
    minuteOfDay: hour * 60 + Number(minutes),
    milliseconds: Math.round(Number(`${seconds}.${fraction}`) * 1000),
    utcOffset: zone && offsetOf(zone),
  };
}

function hourOfDay(hour: number, marker: string): number | null {
  if (hour > 23) return null;
  if (ON_24_HOURS.includes(marker)) return hour;
  if (AFTER_NOON.includes(marker)) return (hour % 12) + 12;
  return BEFORE_NOON.includes(marker) && hour <= 12 ? hour % 12 : null;
}

function offsetOf([, sign, hours = '0', minutes = '0']: RegExpExecArray): number {
  const size = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? 0 - size : size;
}
