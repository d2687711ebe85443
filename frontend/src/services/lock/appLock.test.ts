import { setImmediate as settle } from 'node:timers/promises';
import { MINUTE_MS } from '@pado/core/time/localTime';
import { expect, test } from 'vitest';
import { openTestPhone } from '../../../../test/support/phone';
import { chooseImport } from '../transfer/importing';
import { shareFile } from '../transfer/shareFile';
import { appLockOf } from './appLock';

const stateOf = (phone) => appLockOf(phone.session).getState();
const promptOn = (phone) => settle().then(phone.device.ownerCheck.prompt.getState);

async function answer(phone, isOwner) {
  (await promptOn(phone)).answer(isOwner);
  await settle();
}

function leaveFor({ device }, minutes) {
  device.visibility.setState('background');
  device.clock.advance(minutes * MINUTE_MS);
  device.visibility.setState('active');
}

async function setDelay(phone, minutes, isOwner = true) {
  const changing = appLockOf(phone.session).setDelay(minutes);
  await answer(phone, isOwner);
  return changing;
}

async function openGuardedPhone(minutes = 0) {
  const phone = await openTestPhone();
  await setDelay(phone, minutes);
  return phone;
}

test('the app is covered in the switcher, and locked once it has been left', async () => {
  const phone = await openGuardedPhone();
  expect(phone.device.ownerCheck.isHiddenFromRecents.getState()).toBe(true);
  phone.device.visibility.setState('inactive');
  expect(stateOf(phone)).toBe('covered');
  phone.device.visibility.setState('active');
  expect(stateOf(phone)).toBe('open');

  leaveFor(phone, 0);
  await answer(phone, false);
  expect(stateOf(phone)).toBe('locked');
  expect(await promptOn(phone), 'it asks once for each return').toBeNull();
  void appLockOf(phone.session).unlock();
  await answer(phone, true);
  expect(stateOf(phone)).toBe('open');
});

test.each([
  [4, 'open'],
  [5, 'locked'],
  [-60, 'locked'],
])('with a delay of 5 minutes, %i minutes away leave it %s', async (minutes, expected) => {
  const phone = await openGuardedPhone(5);
  leaveFor(phone, minutes);
  expect(stateOf(phone)).toBe(expected);
});

test('a launch is locked whatever the delay', async () => {
  const phone = await openGuardedPhone(5);
  await phone.restart();
  expect(stateOf(phone)).toBe('locked');
});

test('a passcode screen that hides the app does not lock it again', async () => {
  const phone = await openGuardedPhone();
  leaveFor(phone, 1);
  await promptOn(phone);
  phone.device.visibility.setState('background');
  await answer(phone, true);
  phone.device.visibility.setState('active');
  expect(stateOf(phone)).toBe('open');
});

const ERRANDS = {
  'file picker': chooseImport,
  'share sheet': (session) => shareFile(session, 'note', 'txt', new Uint8Array()),
};

test.each([
  ['android', 0.5, 'file picker', 'open'],
  ['android', 0.5, 'share sheet', 'open'],
  ['android', 1, 'share sheet', 'locked'],
  ['ios', 0.5, 'share sheet', 'locked'],
])('on %s, %d minutes behind the %s leave it %s', async (platform, minutes, errand, expected) => {
  const phone = await openGuardedPhone();
  const { files, info } = phone.device;
  phone.device.info = { ...info, platform };
  files.choose = files.share = async () => leaveFor(phone, minutes);
  await ERRANDS[errand](phone.session);
  expect(stateOf(phone)).toBe(expected);

  leaveFor(phone, 0);
  expect(stateOf(phone)).toBe('locked');
});

test('only the owner can turn it off', async () => {
  const phone = await openGuardedPhone();
  expect(await setDelay(phone, null, false)).toBe('declined');
  expect(await setDelay(phone, null)).toBe('changed');
  leaveFor(phone, 60);
  expect(stateOf(phone)).toBe('open');
});

test('it needs a passcode, and removing the passcode shuts nobody out', async () => {
  const phone = await openGuardedPhone();
  phone.device.ownerCheck.hasPasscode.setState(false);
  leaveFor(phone, 1);
  await settle();
  expect(stateOf(phone)).toBe('open');
  expect(await appLockOf(phone.session).setDelay(1)).toBe('needsPasscode');
});
