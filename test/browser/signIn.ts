import type { TestServer } from '../support/server';
import type { BrowserPhone } from './BrowserPhone';

export const codeField = (phone: BrowserPhone) =>
  phone.role('textbox', phone.t('signIn:code.label'));

/** From the screen that asks for an address. */
export async function askForCode(phone: BrowserPhone, email = phone.email) {
  await phone.role('textbox', phone.t('signIn:email.label')).fill(email);
  await phone.tap(phone.t('signIn:email.send'));
}

export async function enterMailedCode(phone: BrowserPhone, { mailbox }: TestServer) {
  await codeField(phone).waitFor();
  await codeField(phone).pressSequentially(mailbox.codeFor(phone.email));
}

/** From Welcome. */
export async function signInByEmail(phone: BrowserPhone, server: TestServer) {
  await phone.tap(phone.t('signIn:withEmail'));
  await askForCode(phone);
  await enterMailedCode(phone, server);
}

export async function finishOnboarding(phone: BrowserPhone) {
  for (const step of ['appearance', 'prompts']) {
    await phone.role('heading', phone.t(`onboarding:${step}.title`)).waitFor();
    await phone.tap(phone.t('continue'));
  }
  await phone.tap(phone.t('onboarding:finish'));
}

/** Gives the phone Chromium's virtual authenticator, which approves every request. */
export async function fitAuthenticator({ page }: BrowserPhone) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
