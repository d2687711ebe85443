import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import type { FakeDevice } from '../../../test/fakes/device';
import mark from '../mark.svg';
import { phoneNumber } from '../phone/thisPhone';
import { SCREENS } from '../screenSizes';
import { AiSection } from './AiSection';
import { ClockSection } from './ClockSection';
import { Choice, type SectionProps } from './controls';
import { HealthSection } from './HealthSection';
import { LocationSection } from './LocationSection';
import { LockSection } from './LockSection';
import { LoginsSection } from './LoginsSection';
import { MailboxSection } from './MailboxSection';
import { NotificationsSection } from './NotificationsSection';
import { PhoneSection } from './PhoneSection';
import { StoreSection } from './StoreSection';
import { SyncSection } from './SyncSection';

const SIZES = { Small: SCREENS.small, Medium: SCREENS.medium, Large: SCREENS.large };
const FRAME_MARGIN = 60;

function useStartedPhone(): FakeDevice | null {
  const [phone, setPhone] = useState<FakeDevice | null>(null);
  useEffect(() => {
    const adopt = (event: Event) => setPhone((event as CustomEvent<FakeDevice>).detail);
    window.addEventListener('phone-started', adopt);
    return () => window.removeEventListener('phone-started', adopt);
  }, []);
  return phone;
}

function onResize(listener: () => void): () => void {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

export function Preview(): ReactElement {
  const [screen, setScreen] = useState(SCREENS.medium);
  const [launches, setLaunches] = useState(0);
  const phone = useStartedPhone();
  const section: SectionProps | null = phone && { phone, restart: () => setLaunches(launches + 1) };
  const windowHeight = useSyncExternalStore(onResize, () => window.innerHeight);
  const scale = Math.min(1, (windowHeight - FRAME_MARGIN) / screen.height);
  // Not `zoom`, inside which browser automation clicks in the wrong place.
  const fitted = {
    transform: `scale(${scale})`,
    marginBlock: ((scale - 1) * screen.height) / 2,
    marginInline: ((scale - 1) * screen.width) / 2,
  };

  return (
    <>
      <aside aria-label="Getting started">
        <header>
          <img src={mark} alt="" />
          <h1>Pado 파도</h1>
          <p>
            The real app on the real server. These panels stand in for the phone’s hardware and for
            outside services.
          </p>
        </header>
        {section && (
          <>
            <LoginsSection {...section} />
            <MailboxSection />
            <NotificationsSection {...section} />
            <AiSection />
            <SyncSection {...section} />
          </>
        )}
      </aside>
      <div className={screen === SCREENS.small ? 'frame small' : 'frame'} style={fitted}>
        <iframe key={launches} title="Pado" src={`phone.html?phone=${phoneNumber}`} {...screen} />
      </div>
      {section && (
        <aside aria-label="Stand-ins">
          <PhoneSection {...section}>
            <Choice label="Screen" options={SIZES} value={screen} onChange={setScreen} />
          </PhoneSection>
          <ClockSection {...section} />
          <LocationSection {...section} />
          <HealthSection {...section} />
          <StoreSection {...section} />
          <LockSection {...section} />
        </aside>
      )}
    </>
  );
}
