import { COLOURS } from '../../../frontend/src/theme/colours';
import { LAUNCH_DIAMETER, png, type Files, type Picture } from './mark';

const CATALOGUE = 'frontend/ios/Pado/Images.xcassets';
const SCHEMES = ['light', 'dark'] as const;
const ICON = { side: 1024, diameter: 700 };
const { light, dark } = COLOURS;

const APP_ICONS = {
  light: { ...ICON, colour: light.background, ground: light.primary },
  dark: { ...ICON, colour: dark.primary, ground: dark.background },
  tinted: { ...ICON, colour: '#FFFFFF', ground: '#000000' },
};

const shownIn = (value: string): object =>
  value === 'light' ? {} : { appearances: [{ appearance: 'luminosity', value }] };

function listing(folder: string, contents: object): Files {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  return { [`${CATALOGUE}/${folder}/Contents.json`]: `${json}\n` };
}

function imageSet(folder: string, images: { filename: string; picture: Picture }[]): Files {
  return {
    ...listing(folder, { images: images.map(({ picture, ...entry }) => entry) }),
    ...Object.fromEntries(
      images.map(({ filename, picture }) => [`${CATALOGUE}/${folder}/${filename}`, png(picture)]),
    ),
  };
}

function colourSet(name: string, token: 'background' | 'primary'): Files {
  const colors = SCHEMES.map((scheme) => {
    const [red, green, blue] = [1, 3, 5].map(
      (at) => `0x${COLOURS[scheme][token].slice(at, at + 2)}`,
    );
    const color = { 'color-space': 'srgb', components: { alpha: '1.000', blue, green, red } };
    return { ...shownIn(scheme), color, idiom: 'universal' };
  });
  return listing(`${name}.colorset`, { colors });
}

/** Xcode makes every smaller icon from the largest. */
export function iosFiles(): Files {
  const icons = Object.entries(APP_ICONS).map(([look, picture]) => ({
    ...shownIn(look),
    filename: `${look}.png`,
    idiom: 'universal',
    platform: 'ios',
    size: `${picture.side}x${picture.side}`,
    picture,
  }));
  const launchMarks = SCHEMES.flatMap((scheme) =>
    [2, 3].map((scale) => {
      const side = scale * LAUNCH_DIAMETER;
      return {
        ...shownIn(scheme),
        filename: `${scheme}@${scale}x.png`,
        idiom: 'universal',
        scale: `${scale}x`,
        picture: { side, diameter: side, colour: COLOURS[scheme].primary },
      };
    }),
  );
  return {
    ...imageSet('AppIcon.appiconset', icons),
    ...imageSet('LaunchMark.imageset', launchMarks),
    ...colourSet('Background', 'background'),
    ...colourSet('AccentColor', 'primary'),
  };
}
