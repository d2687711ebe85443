import { describe, expect, it } from 'vitest';
import { openTestPhone } from '../../../../test/support/phone';
import { listenForCheckInRequests } from './checkInRequests';

async function isRequestedAtLaunch(phone) {
  await phone.restart();
  return (await listenForCheckInRequests(phone.device)).getState();
}

describe('check-in requests', () => {
  it('knows at launch of the tap that caused it, but not of its replay', async () => {
    const phone = await openTestPhone();
    phone.device.notifier.launchWithTap('the same');
    expect(await isRequestedAtLaunch(phone)).toBe(true);
    phone.device.notifier.launchWithTap('the same');
    expect(await isRequestedAtLaunch(phone)).toBe(false);
  });

  it.each([
    ['pado://check-in', true],
    ['PADO://check-in/?from=shortcut', true],
    ['pado://check-ins', false],
    ['pado://settings?next=pado://check-in', false],
  ])('treats %s as a request: %s', async (url, isRequest) => {
    const phone = await openTestPhone();
    const request = await listenForCheckInRequests(phone.device);
    phone.device.links.receive(url);
    phone.device.links.launchWith(url);
    expect([request.getState(), await isRequestedAtLaunch(phone)]).toEqual([isRequest, isRequest]);
  });
});
