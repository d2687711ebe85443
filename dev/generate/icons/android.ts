import { COLOURS } from '../../../frontend/src/theme/colours';
import { LAUNCH_DIAMETER, vectorDrawable, type Files } from './mark';

const RESOURCES = 'frontend/android/app/src/main/res';
const NOTICE = '<!-- Written by `npm run generate:icons`. -->\n';
const { light, dark } = COLOURS;

/** Android sets each side. A launcher shows the middle 72 of the icon's 108. */
const DRAWABLES = {
  ic_launcher_foreground: { side: 108, diameter: 50, colour: light.background },
  ic_notification: { side: 24, diameter: 22, colour: '#FFFFFF' },
  launch_mark: { side: 288, diameter: LAUNCH_DIAMETER, colour: '@color/primary' },
};

function palette(colours: Record<string, string>): string {
  const lines = Object.entries(colours).map(
    ([name, value]) => `    <color name="${name}">${value}</color>\n`,
  );
  return `${NOTICE}<resources>\n${lines.join('')}</resources>\n`;
}

/** Every Android that Pado runs on draws vectors, so one file serves all densities. */
export function androidFiles(): Files {
  return {
    [`${RESOURCES}/values/colors.xml`]: palette({
      background: light.background,
      primary: light.primary,
      ic_launcher_background: light.primary,
    }),
    [`${RESOURCES}/values-night/colors.xml`]: palette({
      background: dark.background,
      primary: dark.primary,
    }),
    ...Object.fromEntries(
      Object.entries(DRAWABLES).map(([name, picture]) => [
        `${RESOURCES}/drawable/${name}.xml`,
        NOTICE + vectorDrawable(picture),
      ]),
    ),
  };
}
