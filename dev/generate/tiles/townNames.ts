import type { Locale } from '@pado/core/model/settings';
import { least } from 'd3-array';
import { romanize } from 'es-hangul';
import { distance } from 'fastest-levenshtein';
import type { GeoName } from './sources';

const HANGUL_NAME = /^[가-힣 ]+$/;
/** "City", "county" and the like, which maps leave off. */
const KOREAN_RANK = /(?<=..)(특별시|광역시|시|군|읍)$/;
const FOREIGN_RANK = / 시$/;
const WESTERN_LETTERS = /^[ -~À-ÿ’]+$/;
const BEFORE_Y_OR_I = /(?=[야-얳여-옣요-욯유-윻이-잏])/;

/** Spelt piece by piece, since place names leave out the n of speech: Anyang, not Annyang. */
function spellOut(hangul: string): string {
  const letters = hangul.split(BEFORE_Y_OR_I).map(romanize).join('').replace('ly', 'ry');
  return letters.charAt(0).toUpperCase() + letters.slice(1);
}

/**
 * GeoNames lists other names without language or age, so Istanbul comes with both 비잔티움 and
 * 이스탄불. The one that sounds most like the town's own name is the one in use.
 */
function koreanNameOf({ name, otherNames, countryCode }: GeoName): string | undefined {
  const names = otherNames
    .filter((other) => HANGUL_NAME.test(other))
    .map((other) => other.replace(countryCode === 'KR' ? KOREAN_RANK : FOREIGN_RANK, ''));
  return least(names, (other) => distance(romanize(other), name.toLowerCase()));
}

/** A town's names. One without a Korean name is shown by its English one. */
export function namesOf(town: GeoName): Partial<Record<Locale, string>> | null {
  const ko = koreanNameOf(town);
  // Some Korean towns are listed under colonial-era names, so the Hangul is all that is trusted.
  if (town.countryCode === 'KR') return ko ? { en: spellOut(ko), ko } : null;
  const en = WESTERN_LETTERS.test(town.name) ? town.name : town.asciiName;
  return ko ? { en, ko } : { en };
}
