import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../../device/Device';

const CHECK_IN_LINK = /^pado:\/\/check-in\/?([?#]|$)/i;

/** True from a tap on a prompt, or the link, until whoever opens Check-in sets it back. */
export type CheckInRequest = StoreApi<boolean>;

/**
 * Listens for as long as the app runs, so a request waits through sign-in.
 * It resolves once it knows whether a request launched the app.
 */
export async function listenForCheckInRequests({
  notifier,
  links,
}: Device): Promise<CheckInRequest> {
  const request = createStore(() => false);
  const receiveLink = (url: string | null): void => {
    if (url && CHECK_IN_LINK.test(url)) request.setState(true);
  };
  notifier.onOpen(() => request.setState(true));
  links.onUrl(receiveLink);
  await Promise.allSettled([notifier.launchReported(), links.launchUrl().then(receiveLink)]);
  return request;
}
