import { expect } from '@playwright/test';
import type { BrowserPhone } from './BrowserPhone';

const PAD_INSET = 20;
const SLIDER_INSET = 14;

export const padOf = (phone: BrowserPhone) =>
  phone.page.getByTestId('mood-pad').filter({ visible: true });

export const axisOf = (phone: BrowserPhone, axis: string) =>
  phone.role('slider', phone.t(`mood:axis.${axis}.name`));

async function dragFromMiddle(control, inset: number, across: number, up: number) {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  const { mouse } = control.page();
  await mouse.down();
  await mouse.move(
    x + width / 2 + across * (width / 2 - inset),
    y + height / 2 - up * (height / 2 - inset),
    { steps: 2 },
  );
  await mouse.up();
}

/** Fills in the open editor with real drags. */
export async function describeMood(
  phone: BrowserPhone,
  { pleasure, arousal = 0, dominance, situations = [], note },
) {
  await dragFromMiddle(padOf(phone), PAD_INSET, pleasure, arousal);
  if (dominance) await dragFromMiddle(axisOf(phone, 'dominance'), SLIDER_INSET, dominance, 0);
  for (const key of situations)
    await phone.role('checkbox', phone.t(`mood:situation.${key}`)).click();
  if (note) await phone.role('textbox', phone.t('checkIn:note.label')).fill(note);
}

export async function save(phone: BrowserPhone) {
  await phone.tap(phone.t('save'));
  await expect(padOf(phone)).toHaveCount(0);
}

/** From any tab to Recommendation. */
export async function checkIn(phone: BrowserPhone, mood) {
  await phone.tap(phone.t('newCheckIn'));
  await describeMood(phone, mood);
  await save(phone);
}

export async function swipeAway(row) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const { mouse } = row.page();
  await mouse.move(x + width - 10, y + height / 2);
  await mouse.down();
  await mouse.move(x + 40, y + height / 2, { steps: 5 });
  await mouse.up();
}
