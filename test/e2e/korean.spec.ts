import { describeMood, save } from '../browser/checkIn';
import { expect, test } from '../browser/fixtures';
import { simulatePerson } from '../support/simulation/simulatePerson';

const WRITTEN_IN_LATIN = /\S+@\S+|English|AI|km|OpenStreetMap|GeoNames/g;

/** Everything on the screen in front, seen or heard. */
function wordsOn(phone) {
  return phone.page
    .locator('body :not([aria-hidden=true] *, script, style)')
    .evaluateAll((elements) =>
      elements.flatMap((element) => [
        element.ariaLabel ?? '',
        element.childElementCount === 0 ? element.textContent : '',
      ]),
    );
}

test('acceptance 11: in Korean every screen, chart and date is Korean', async ({ openPhone }) => {
  const phone = await openPhone({
    sensors: true,
    rows: { entry: simulatePerson({ days: 40, effects: { meeting: -0.6 } }) },
  });
  async function expectKorean(...landmarks) {
    for (const landmark of landmarks) await expect(phone.text(landmark).first()).toBeVisible();
    await phone.settle();
    const words = await wordsOn(phone);
    expect(words.filter((text) => /[a-z]{2}/i.test(text.replace(WRITTEN_IN_LATIN, '')))).toEqual(
      [],
    );
  }

  await phone.openInsights('trend');
  await phone.openSettings();
  await phone.role('radio', '한국어').click();
  phone.locale = 'ko';
  await expectKorean('설정');
  await phone.back();
  await expectKorean('1월 7일 목요일');

  await phone.tap('새 기록');
  await describeMood(phone, { pleasure: -0.5, arousal: 0.6 });
  await expectKorean('불안함');
  await save(phone);
  await expectKorean(/3분/);
  await phone.tap(/^홈으로/);
  await phone.openTab('History');
  await expectKorean('어제', /^오후 2:4\d$/);
  await phone.openTab('Map');
  await expectKorean('집');

  await phone.openInsights('trend');
  await expectKorean(/^12월 9일 ~ 1월 7일/);
  await expect(phone.page.getByText('12월 24일', { exact: true })).toBeVisible();
  await expect(phone.drawing()).toHaveAccessibleName(/기분: .*최근 −0.50 \(1월 7일\)/);
  await phone.openInsights('space');
  await expectKorean('활기참', '여유로움');
  await phone.openInsights('calendar');
  await phone.tap(/^1월 7일 목요일/);
  await expectKorean('2027년 1월', '1월 7일 목요일');
  await phone.openInsights('reports');
  await expectKorean('1월 1일 ~ 1월 7일', /^표준편차/);
  await phone.openInsights('triggers');
  await expectKorean('회의');
});
