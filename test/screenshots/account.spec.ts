import { askForCode, codeField, fitAuthenticator } from '../browser/signIn';
import { tour } from './tour';

tour('sign-in', async ({ openPhone, shoot, server }) => {
  const phone = await openPhone({ signedOut: true, email: 'mina.park@example.com' });
  await shoot(phone, 'sign-in-welcome');
  await phone.setOnline(false);
  await shoot(phone, 'sign-in-offline');
  await phone.setOnline(true);
  await phone.tap(phone.t('signIn:withPasskey'));
  await phone.button(phone.t('signIn:passkey.signUp')).hover();
  await shoot(phone, 'sign-in-passkey');
  await phone.tap(phone.t('close'));

  await phone.tap(phone.t('signIn:withEmail'));
  await askForCode(phone, 'mina.park');
  await shoot(phone, 'sign-in-address');
  await askForCode(phone);
  await codeField(phone).fill('482');
  await shoot(phone, 'sign-in-code');
  await codeField(phone).fill(
    server.mailbox.codeFor(phone.email) === '000000' ? '111111' : '000000',
  );
  await phone.role('alert').waitFor();
  await shoot(phone, 'sign-in-refused');
});

tour('account', async ({ openPhone, shoot, server }) => {
  const phone = await openPhone();
  await fitAuthenticator(phone);
  await server.signUp({ email: phone.email, phoneName: 'Galaxy S26' });
  await phone.openSettings('Account');
  await phone.tap(new RegExp(`^${phone.t('account:passkey.add')}`));
  await phone.text(phone.t('account:passkey.added')).waitFor();
  await phone.text(phone.t('account:passkey.added')).waitFor({ state: 'hidden' });
  await shoot(phone, 'account');

  for (const [name, label] of Object.entries({
    'account-remove-phone': phone.t('account:phones.remove', { phone: 'Galaxy S26' }),
    'account-sign-out': phone.t('account:signOut.label'),
    'account-delete': phone.t('account:delete.label'),
  })) {
    await phone.tap(label);
    await phone.button(phone.t('close')).hover();
    await shoot(phone, name);
    await phone.tap(phone.t('close'));
    await phone.role('dialog').waitFor({ state: 'hidden' });
  }

  await phone.setOnline(false);
  await phone.text(phone.t('account:offline')).scrollIntoViewIfNeeded();
  await shoot(phone, 'account-offline');
  await phone.setOnline(true);
  await phone.tap(phone.t('account:delete.label'));
  await phone.tap(phone.t('account:delete.confirm'));
  await phone.text(phone.t('signIn:ended.deleted')).waitFor();
  await shoot(phone, 'account-deleted');
});
