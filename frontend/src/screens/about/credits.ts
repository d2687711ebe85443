import generated from './licences.generated.json';

export interface Credit {
  name: string;
  licence: string;
  credit: string;
  /** The licence as the work ships it. A work that ships none links to it. */
  text?: string;
}

export type CreditGroup = 'map' | 'fonts' | 'native' | 'software';

const packages = generated.packages.map((item) => ({ ...item, text: generated.texts[item.text] }));
const isFont = ({ licence }: Credit): boolean => licence.includes('OFL');
const familyOf = (packageName: string): string =>
  packageName
    .replace(/.*\//, '')
    .replace('-', ' ')
    .replace(/\b\w/g, (letter) => letter.toUpperCase());

/** Each group's name, then its members. What npm does not describe is listed here. */
export const CREDITS: (CreditGroup | Credit)[] = [
  'map',
  { name: 'OpenStreetMap', licence: 'ODbL-1.0', credit: '© OpenStreetMap contributors' },
  { name: 'GeoNames', licence: 'CC-BY-4.0', credit: 'Place names selected from geonames.org' },
  {
    name: 'Natural Earth',
    licence: 'Public domain',
    credit: 'naturalearthdata.com',
    text: 'Made with Natural Earth.',
  },
  'fonts',
  ...packages.filter(isFont).map((font) => ({ ...font, name: familyOf(font.name) })),
  'native',
  { name: 'Hermes', licence: 'MIT', credit: '© Meta Platforms, Inc. and affiliates' },
  { name: 'OpenSSL', licence: 'Apache-2.0', credit: '© The OpenSSL Project Authors' },
  { name: 'Skia', licence: 'BSD-3-Clause', credit: '© Google Inc.' },
  { name: 'SQLCipher', licence: 'BSD-3-Clause', credit: '© Zetetic LLC' },
  'software',
  ...packages.filter((item) => !isFont(item)),
];
