import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { onTick } from '../../../frontend/src/store/useClock';
import type { FakeDevice } from '../../../test/fakes/device';
import mark from '../mark.svg';
import './notificationBanner.css';

const SHOWN_FOR_MS = 10_000;

/** A delivered prompt, as the system shows it over whatever is on screen. */
export function NotificationBanner({ device }: { device: FakeDevice }): ReactElement | null {
  const { notifier, visibility } = device;
  const shown = useStore(notifier.state, (state) => state.shown);
  useEffect(() => onTick(notifier.deliverDue), [notifier]);
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => notifier.state.setState({ shown: null }), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [notifier, shown]);

  function open(): void {
    visibility.setState('active');
    void notifier.tap();
  }

  return (
    shown && (
      <button className="notification" onClick={open}>
        <img src={mark} alt="" />
        <strong>{shown.title}</strong>
        <span>{shown.body}</span>
      </button>
    )
  );
}
