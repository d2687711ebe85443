import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Section, type SectionProps } from './controls';
import { PermissionChoice } from './PermissionChoice';

const LISTED = 6;

export function NotificationsSection({ phone, restart }: SectionProps): ReactElement {
  const { notifier, links, clock } = phone;
  const { scheduled } = useStore(notifier.state);
  const when = new Intl.DateTimeFormat('en-GB', {
    timeZone: useStore(clock.state).zone,
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });

  function tapWhileClosed(): void {
    notifier.launchWithTap();
    restart();
  }

  return (
    <Section title="Notifications">
      <PermissionChoice phone={phone} of={notifier} />
      {scheduled.slice(0, LISTED).map(({ date }) => (
        <div key={date} className="row">
          {when.format(date)}
          <button onClick={() => notifier.deliver(date)}>Deliver</button>
        </div>
      ))}
      <small>{scheduled.length} scheduled in all</small>
      <div className="buttons">
        <button onClick={tapWhileClosed}>Tap with the app closed</button>
        <button onClick={() => links.receive('pado://check-in')}>pado://check-in</button>
        <button onClick={() => notifier.state.setState({ scheduled: [] })}>Drop all</button>
      </div>
    </Section>
  );
}
