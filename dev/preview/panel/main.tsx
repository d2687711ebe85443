import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { phoneNumber } from '../phone/thisPhone';
import { Preview } from './Preview';

/** After a reload, the page before may hold the phone for a moment. */
const PATIENCE_MS = 1000;

// The other phone's link then leads back to this tab.
window.name = `phone${phoneNumber}`;

const root = createRoot(document.querySelector('main') as HTMLElement);
const waiting = setTimeout(() => {
  root.render(<p>Phone {phoneNumber} is open in another tab. Close that to use it here.</p>);
}, PATIENCE_MS);

// Only one tab can hold a phone's database, and in a second the screen would stay blank.
void navigator.locks.request(`tab of ${window.name}`, () => {
  clearTimeout(waiting);
  root.render(
    <QueryClientProvider client={new QueryClient()}>
      <Preview />
    </QueryClientProvider>,
  );
  return new Promise(() => undefined);
});
