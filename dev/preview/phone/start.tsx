import { createRoot } from 'react-dom/client';
import { AccessibilityInfo, TextInput } from 'react-native';
import type { SqlDriver } from '../../../frontend/src/device/Sql';
import type { FakeDevice } from '../../../test/fakes/device';
import type { TestLogin } from '../../demo/testLogins';
import { answerKey, leadFocusIn, moveFocus } from './keyboard';
import { Phone } from './Phone';
import { createPreviewDevice } from './previewDevice';
import { signInAs } from './signInAs';
import { storageKeys } from './thisPhone';

declare global {
  interface Window {
    /** How the panel and the browser tests reach the stand-ins. */
    phone: FakeDevice;
  }
}

// Bottom sheets ask for this, and react-native-web has it only under its older name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
// It lacks this altogether, so the keyboard's focus stands in for a screen reader's.
Object.assign(AccessibilityInfo, { sendAccessibilityEvent: moveFocus });

export async function start(sqlite: SqlDriver): Promise<void> {
  const device = createPreviewDevice(sqlite);
  const login = localStorage.getItem(storageKeys.login);
  localStorage.removeItem(storageKeys.login);
  if (login) await signInAs(device, JSON.parse(login) as TestLogin);

  window.phone = device;
  window.addEventListener('keydown', answerKey, { capture: true });
  document.addEventListener('focusin', leadFocusIn);
  window.parent.dispatchEvent(new CustomEvent('phone-started', { detail: device }));
  createRoot(document.querySelector('main') as HTMLElement).render(<Phone device={device} />);
}
