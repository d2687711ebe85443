import type { Locale } from '@pado/core/model/settings';
import { plannedTimes, planPrompts, type PromptPlan } from '@pado/core/prompts/planPrompts';
import type { PromptRule } from '@pado/core/prompts/promptDay';
import { addDays, instantAt, localDateAt } from '@pado/core/time/localTime';
import { defineLocalValue } from '../../database/localValue';
import type { PromptPayload } from '../../device/Notifier';
import { translatorFor } from '../../i18n/translate';
import { checkInsLeft } from '../checkIn/limit';
import type { Session } from '../session/Session';

interface SavedPlan {
  plan: PromptPlan;
  /** The language and UTC offset that the pending notifications were made in. */
  madeIn: string;
}

/** How many prompts are still to come before midnight, or that the free limit has paused them. */
export type RestOfToday = number | 'paused';

const savedPlan = defineLocalValue<SavedPlan>('promptPlan', { plan: [], madeIn: '' });

function payloadIn(locale: Locale): PromptPayload {
  const t = translatorFor(locale, 'prompts');
  return {
    title: t('notification.title'),
    body: t('notification.body'),
    channelName: t('notification.channel'),
  };
}

/** Tops up the plan, then adds and cancels whatever makes the phone's pending prompts match it. */
export async function applyPlan(session: Session, rule: PromptRule): Promise<RestOfToday> {
  const { db, device, preferences } = session;
  const { notifier, clock } = device;
  const saved = await db.read(savedPlan.read);
  const isAtLimit = (await checkInsLeft(session)) === 0;
  // The time is read second, so a prompt that fires in between is not mistaken for a dropped one.
  const pending = await notifier.pending();
  const now = clock.now();

  const { utcOffsetAt } = clock;
  const plan = planPrompts(rule, saved.plan, { now, utcOffsetAt, random: Math.random });
  const midnight = instantAt(addDays(localDateAt(now, utcOffsetAt(now)), 1), 0, utcOffsetAt);
  // The limit leaves the plan alone, so an upgrade or a deletion brings back the same times.
  const wanted = plannedTimes(plan).filter((time) => !isAtLimit || time >= midnight);

  const { locale } = preferences.getState();
  const madeIn = `${locale} ${utcOffsetAt(now)}`;
  const kept = madeIn === saved.madeIn ? pending.filter((time) => wanted.includes(time)) : [];
  const stale = pending.filter((time) => !kept.includes(time));
  const missing = wanted.filter((time) => time > now && !kept.includes(time));

  // In this order, a run that is cut short leaves only missing prompts, which the next one adds.
  if (stale.length > 0) await notifier.cancel(stale);
  if (JSON.stringify({ plan, madeIn }) !== JSON.stringify(saved)) {
    await db.write((writer) => savedPlan.write(writer, { plan, madeIn }));
  }
  if (missing.length > 0) await notifier.schedule(missing, payloadIn(locale));

  return isAtLimit ? 'paused' : wanted.filter((time) => time > now && time < midnight).length;
}
