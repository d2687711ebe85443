import { expect, test } from '../browser/fixtures';
import { evenDays, everyGrade } from '../support/triggerHistories';

test('triggers are graded, and each opens to its evidence', async ({ openPhone }) => {
  const rows = everyGrade();
  const tagged = (...keys) =>
    rows.entry.filter(({ situations }) => keys.every((key) => situations.includes(key))).length;
  const phone = await openPhone({ rows });
  await phone.openInsights('triggers');

  await expect(phone.role('heading', /^What (lifts|weighs)|^Worth|^Part of/)).toHaveText([
    'What lifts you',
    'What weighs on you',
    'Worth watching',
    'Part of another pattern',
  ]);
  await expect(phone.button(/Strong pattern/)).toHaveText([
    /^Exercise.*Pleasure \+0\.\d\d · likely \+0\.\d\d to \+0\.\d\d/,
    new RegExp(`^Meetings.*Pleasure −0.*${tagged('meeting')} check-ins on \\d+ days`),
  ]);
  await expect(phone.button(/^Piano Early signal/)).toContainText('“Piano”?');
  await expect(phone.text(phone.t('coach:byAi'))).toHaveCount(0);
  await phone.expectAccessible();

  await test.step('an overlap leads to its reason, and that to its entries', async () => {
    await phone.tap(/^Cafes Overlaps/);
    const reason = phone.button(/^Meetings .* Stronger pattern$/);
    await expect(reason).toContainText(`${tagged('cafe', 'meeting')} of these ${tagged('cafe')}`);
    await phone.expectAccessible();
    await reason.click();
    const others = rows.entry.length - tagged('meeting');
    await expect(phone.text(`All the others (${others})`)).toBeVisible();
    await phone.tap(`See all ${tagged('meeting')}`);
    await expect(phone.button(/Work · Meeting/).nth(5)).toBeVisible();
    for (let screen = 0; screen < 3; screen++) await phone.back();
  });

  await test.step('a signal that loses one of its four entries says that it has gone', async () => {
    await phone.tap(/^Piano Early signal/);
    await phone.tap(/Jan 5 · 10:30 PM/);
    await phone.role('checkbox', 'Piano').click();
    await phone.tap('Save');
    await phone.tap('See current triggers');
    await expect(phone.button(/^Meetings Strong pattern/)).toBeVisible();
    await expect(phone.button(/^Piano/)).toHaveCount(0);
  });

  await test.step('a place opens on the map', async () => {
    await phone.tap(/^The gym Overlaps/);
    await phone.tap('Show on the map');
    await expect(phone.role('dialog', /Gym/)).toBeVisible();
  });
});

test('finding nothing says why, and a failed read is not mistaken for it', async ({
  openPhone,
}) => {
  const phone = await openPhone({ locale: 'ko', rows: evenDays(40) });
  await phone.openInsights('triggers');
  await expect(phone.text('두드러지는 요인이 없어요')).toBeVisible();
  await phone.tap('요인을 찾는 방법');
  await expect(phone.role('dialog')).toContainText('원인을 뜻하지는 않아요');
  await phone.tap('닫기');

  await phone.device(({ clock }) => clock.setTime('2027-03-27T12:00+09:00'));
  await expect(phone.role('progressbar', '28일 중 10일 기록했어요')).toBeVisible();

  await phone.device(({ clock, sql }) => {
    sql.condition.setState('unreadable');
    clock.setTime('2027-04-20T12:00+09:00');
  });
  await expect(phone.button('다시 시도')).toBeVisible();
  await phone.device(({ sql }) => sql.condition.setState('working'));
  await phone.tap('다시 시도');
  await expect(phone.text('요즘 기분을 기록해 볼까요?')).toBeVisible();
});
