import { evenDays, everyGrade } from '../support/triggerHistories';
import { tour } from './tour';

const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

tour('triggers', async ({ openPhone, shoot }) => {
  const phone = await openPhone({ rows: everyGrade() });
  const heading = (key) => phone.role('heading', phone.t(`triggers:${key}`));
  await phone.openInsights('triggers');
  await shoot(phone, 'triggers');
  await scrollToTop(heading('section.early'));
  await shoot(phone, 'triggers-unproven');
  await phone.tap(phone.t('triggers:method.title'));
  await phone.button(phone.t('close')).hover();
  await shoot(phone, 'triggers-method');
  await phone.tap(phone.t('close'));
  await phone.tap(new RegExp(`^${phone.t('factors:place.cafe.name')}`));
  await shoot(phone, 'triggers-detail');
  await scrollToTop(heading('detail.certainty'));
  await shoot(phone, 'triggers-detail-end');
});

tour('triggers worded by the AI', async ({ openPhone, shoot }) => {
  const history = { days: 90, perDay: 4 };
  const phone = await openPhone({ premium: true, settings: { aiConsent: true }, history });
  await phone.text(phone.t('coach:byAi')).waitFor();
  await phone.openInsights('triggers');
  await shoot(phone, 'triggers-ai');
});

tour('no triggers', async ({ openPhone, shoot }) => {
  const phone = await openPhone({ rows: evenDays(40) });
  await phone.openInsights('triggers');
  const dates = { settled: '2027-01-07', young: '2027-03-27', stale: '2027-04-20' };
  for (const [state, date] of Object.entries(dates)) {
    await phone.device(({ clock }, time) => clock.setTime(time), `${date}T15:00+09:00`);
    await phone.text(phone.t(`triggers:nothing.${state}.title`)).waitFor();
    await shoot(phone, `triggers-none-${state}`);
  }
});
