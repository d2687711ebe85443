import { checkIn } from '../browser/checkIn';
import { tour } from './tour';

const scrollTo = (phone, key: string) =>
  phone.role('heading', phone.t(key)).evaluate((heading) => heading.scrollIntoView());

tour('coach, free', async ({ openPhone, shoot }) => {
  const phone = await openPhone({ history: { days: 21, perDay: 3, endsYesterday: true } });
  const button = (key: string) => phone.button(phone.t(`recommendation:${key}`)).first();
  await phone.button(phone.t('coach:offerAi')).scrollIntoViewIfNeeded();
  await shoot(phone, 'coach-insight-local');
  await phone.tap(phone.t('coach:offerAi'));
  await shoot(phone, 'coach-settings');
  await phone.back();

  await phone.openInsights('reports');
  await scrollTo(phone, 'coach:report.title.weekly');
  await shoot(phone, 'coach-report-free');
  await phone.openInsights('triggers');
  await scrollTo(phone, 'coach:helps.title');
  await shoot(phone, 'coach-what-helps-empty');

  await checkIn(phone, { pleasure: -0.6, arousal: 0.6 });
  await shoot(phone, 'coach-recommendation');
  await button('start').click();
  await shoot(phone, 'coach-guide-breathing');
  await button('guide.finish').click();
  await shoot(phone, 'coach-guide-finished');
  await phone.tap(phone.t('done'));
  await shoot(phone, 'coach-recommendation-done');
  await button('start').click();
  await button('guide.next').click();
  await shoot(phone, 'coach-guide-steps');
  await phone.back();
  await button('dismiss').click();
  await button('bringBack').waitFor();
  await button('undo').click();
  await button('dismiss').click();
  await phone.text(phone.t('recommendation:dismissedBody')).waitFor();
  await shoot(phone, 'coach-recommendation-dismissed');
});

tour('coach, premium', async ({ openPhone, shoot }) => {
  const phone = await openPhone({
    premium: true,
    settings: { aiConsent: true, notesConsent: true },
    history: { days: 90, perDay: 4, withActions: true },
  });
  const aiMark = phone.text(phone.t('coach:byAi')).first();
  await aiMark.scrollIntoViewIfNeeded();
  await shoot(phone, 'coach-insight-ai');
  await checkIn(phone, { pleasure: -0.5, arousal: -0.5 });
  await aiMark.waitFor();
  await shoot(phone, 'coach-recommendation-ai');
  await phone.tap(phone.t('recommendation:backHome'));

  await phone.openInsights('triggers');
  await phone.text(phone.t('coach:helps.caveat')).waitFor();
  await scrollTo(phone, 'coach:helps.title');
  await shoot(phone, 'coach-what-helps');

  await phone.openInsights('reports');
  await scrollTo(phone, 'coach:report.title.weekly');
  await shoot(phone, 'coach-report-local');
  await phone.tap(phone.t('coach:report.write'));
  await aiMark.scrollIntoViewIfNeeded();
  await shoot(phone, 'coach-report-ai');

  await phone.openSettings('AiSettings');
  await phone.tap(new RegExp(phone.t('aiPrivacy:whatIsSent')));
  await shoot(phone, 'coach-sent-insight');
  await phone.role('radio', phone.t('aiPrivacy:request.report')).click();
  await scrollTo(phone, 'aiPrivacy:field.period');
  await shoot(phone, 'coach-sent-report');
});
