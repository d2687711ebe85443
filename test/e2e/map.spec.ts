import type { BrowserPhone } from '../browser/BrowserPhone';
import { checkIn } from '../browser/checkIn';
import { expect, test } from '../browser/fixtures';
import { openMap, placeRow } from '../browser/map';
import { anEntry } from '../support/entries';

const HOME = { lat: 37.55, lng: 126.9, situations: ['home'], pleasure: 1 };
const WORK = { lat: 37.55, lng: 126.98, situations: ['work'], pleasure: -1 };
const AMBER = [238, 143, 53];
const INDIGO = [91, 95, 199];
const WATER = [198, 226, 224];

const scaleOf = (phone: BrowserPhone) => phone.text(/^[\d,]+ k?m$/);

/** The middle, on the page, of what the map has drawn in a colour. */
async function findOnMap(phone: BrowserPhone, colour: number[]) {
  const box = await phone.drawing().boundingBox();
  const picture = await phone.page.screenshot({ clip: box });
  return phone.page.evaluate(
    async ([png, wanted, corner]) => {
      const bytes = Uint8Array.from(atob(png), (char) => char.charCodeAt(0));
      const image = await createImageBitmap(new Blob([bytes]));
      const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d');
      canvas.drawImage(image, 0, 0);
      const { data, width } = canvas.getImageData(0, 0, image.width, image.height);
      let [count, x, y] = [0, 0, 0];
      for (let pixel = 0; pixel < data.length / 4; pixel++) {
        if (wanted.some((value, channel) => data[4 * pixel + channel] !== value)) continue;
        [count, x, y] = [count + 1, x + (pixel % width), y + pixel / width];
      }
      return count > 50 ? { x: corner.x + x / count, y: corner.y + y / count } : null;
    },
    [picture.toString('base64'), colour, box],
  );
}

async function waitOnMap(phone: BrowserPhone, colour: number[]) {
  let found;
  await expect.poll(async () => (found = await findOnMap(phone, colour))).not.toBeNull();
  return found;
}

async function spreadFingers(phone: BrowserPhone, { x, y }) {
  const touch = await phone.page.context().newCDPSession(phone.page);
  const send = (type, reach) =>
    touch.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: reach ? [-reach, reach].map((shift) => ({ x, y: y + shift })) : [],
    });
  await send('touchStart', 10);
  for (const reach of [20, 30, 50, 80, 130, 180]) await send('touchMove', reach);
  await send('touchEnd', 0);
}

test('acceptance 09: with location denied the Map asks for it, and works once allowed', async ({
  openPhone,
}) => {
  const phone = await openPhone({ memory: { locatorAccess: { permission: 'denied' } } });
  await phone.openTab('Map');
  await expect(phone.role('heading', 'Allow location to see your map')).toBeVisible();
  await phone.expectAccessible();

  await phone.tap('Open phone settings');
  await expect.poll(() => phone.device(({ links }) => links.opened)).toEqual(['app-settings:']);
  await phone.device(({ locator, visibility }) => {
    visibility.setState('background');
    locator.access.setState({ permission: 'granted' });
    visibility.setState('active');
  });
  await expect(phone.role('heading', 'No places yet')).toBeVisible();

  await checkIn(phone, { pleasure: 0.6, situations: ['cafe'] });
  await phone.tap('Back to Home');
  await openMap(phone);
  await expect(phone.drawing()).toHaveAccessibleName(/^Map of 1 check-in at 1 place\./);
  await expect(placeRow(phone, 'cafe')).toBeVisible();

  await phone.openSettings();
  await phone.role('switch', /^Location/).click();
  await phone.back();
  await phone.openTab('Map');
  await expect(phone.button('Turn on location')).toBeVisible();
});

test('the map pans, zooms and opens its places from the app’s own files', async ({
  openPhone,
  server,
}) => {
  const entry = [HOME, WORK].flatMap((place) => [1, 2, 3, 4].map(() => anEntry(place)));
  const phone = await openPhone({ sensors: true, rows: { entry } });
  const { page } = phone;
  await phone.setOnline(false);
  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.url()));

  await test.step('pins are shown even while the tiles cannot be read', async () => {
    await page.route('**/*.tiles', (route) => route.abort());
    await openMap(phone);
    await expect(phone.text(phone.t('map:unreadable'))).toBeVisible();
    await waitOnMap(phone, INDIGO);
    await page.unroute('**/*.tiles');
    await phone.tap('Try again');
    await waitOnMap(phone, WATER);
  });
  await expect(phone.button(/4 check-ins/)).toHaveText([/^Home.*\+1\.00$/, /^Work.*−1\.00$/]);
  await phone.expectAccessible();
  const home = await waitOnMap(phone, AMBER);

  await test.step('drag, pinch and recentre', async () => {
    await page.mouse.move(home.x, home.y);
    await page.mouse.down();
    await page.mouse.move(home.x + 120, home.y, { steps: 6 });
    await page.mouse.up();
    await expect.poll(() => findOnMap(phone, INDIGO)).toBeNull();
    const dragged = await waitOnMap(phone, AMBER);
    expect(dragged.x).toBeGreaterThan(home.x + 80);

    await expect(scaleOf(phone)).toHaveText('2 km');
    await spreadFingers(phone, dragged);
    await expect(scaleOf(phone)).toHaveText(/00 m$/);

    await phone.tap('Show all my places');
    await expect.poll(() => findOnMap(phone, AMBER)).toEqual(home);
  });

  await test.step('a pin opens its place, whose category can be changed', async () => {
    await page.mouse.click(home.x, home.y);
    await expect(phone.role('dialog', 'Home')).toContainText('Brighter than your other places.');
    await phone.tap(/^Kind of place/);
    await phone.role('radio', 'School').click();
    await expect(phone.role('dialog', 'School')).toBeVisible();
    await phone.expectAccessible();
    await phone.tap('See all 4');
    await expect(phone.role('heading', 'School')).toBeVisible();
    await phone.back();
    await phone.tap('Close');
    await expect(placeRow(phone, 'school')).toBeVisible();
  });

  await phone.openTab('History');
  await phone.openTab('Map');
  await expect.poll(() => findOnMap(phone, AMBER)).toEqual(home);
  expect(requests.filter((url) => !url.startsWith(`${server.url}/assets/`))).toEqual([]);
});
