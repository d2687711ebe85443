import type { ReactElement } from 'react';
import { freeUser, newUser, premiumUser, type TestLogin } from '../../demo/testLogins';
import { phoneNumber, storageKeys } from '../phone/thisPhone';
import { Section, type SectionProps } from './controls';

const LOGINS = [
  { name: 'Premium', about: '90 days in Seoul, with AI, health and places', login: premiumUser },
  { name: 'Free', about: 'Three weeks, and three check-ins left today', login: freeUser },
  { name: 'New', about: 'An empty account, at the start of Onboarding', login: newUser },
];

export function LoginsSection({ phone, restart }: SectionProps): ReactElement {
  const otherPhone = phoneNumber === '1' ? 2 : 1;

  function signIn(login: TestLogin): void {
    phone.online.setState(true);
    phone.sql.condition.setState('working');
    localStorage.setItem(storageKeys.login, JSON.stringify(login));
    restart();
  }

  return (
    <Section title="Test logins">
      {LOGINS.map(({ name, about, login }) => (
        <button key={name} className="lines" onClick={() => signIn(login())}>
          <strong>{name}</strong>
          <small>{about}</small>
        </button>
      ))}
      <a href={`?phone=${otherPhone}`} target={`phone${otherPhone}`}>
        Open phone {otherPhone} to try sync
      </a>
    </Section>
  );
}
