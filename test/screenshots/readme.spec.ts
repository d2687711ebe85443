import { premiumUser } from '../../dev/demo/testLogins';
import { describeMood } from '../browser/checkIn';
import { test } from '../browser/fixtures';

const STRIP = 'display: inline-flex; gap: 20px; padding: 28px; background: #EAE6DF';
const PHONE = 'width: 300px; border-radius: 36px; box-shadow: 0 6px 18px #0002';

test('the strip at the top of the README', async ({ openPhone, browser }) => {
  const { email: _, ...person } = premiumUser();
  const pictures: string[] = [];
  async function shoot(phone) {
    await phone.settle();
    const picture = (await phone.page.screenshot()).toString('base64');
    pictures.push(`<img style="${PHONE}" src="data:image/png;base64,${picture}">`);
  }

  const english = await openPhone({ ...person, pixelRatio: 2 });
  await english.text('Written by AI').waitFor();
  await shoot(english);
  await english.tap('Check in');
  await describeMood(english, {
    pleasure: -0.6,
    arousal: 0.6,
    dominance: -0.4,
    situations: ['work', 'meeting'],
  });
  await shoot(english);
  await english.tap('Cancel');
  await english.openInsights('triggers');
  await shoot(english);

  const korean = await openPhone({ ...person, pixelRatio: 2, locale: 'ko', theme: 'dark' });
  for (const segment of ['trend', 'space']) {
    await korean.openInsights(segment);
    await shoot(korean);
  }

  const page = await browser.newPage({
    viewport: { width: 1700, height: 800 },
    deviceScaleFactor: 1.5,
  });
  await page.setContent(`<div style="${STRIP}">${pictures.join('')}</div>`);
  await page.locator('div').screenshot({ path: 'screenshots/screens.jpg', quality: 88 });
  await page.close();
});
