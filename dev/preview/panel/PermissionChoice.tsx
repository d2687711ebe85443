import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Permission } from '../../../frontend/src/device/Permission';
import type { FakeDevice } from '../../../test/fakes/device';
import type { FakePermission } from '../../../test/fakes/permission';
import { Choice } from './controls';

/** Changes something outside the app, as a user would: by leaving it and coming back. */
export function outsideTheApp({ visibility }: FakeDevice, change: () => void): void {
  visibility.setState('background');
  change();
  visibility.setState('active');
}

interface PermissionChoiceProps {
  phone: FakeDevice;
  of: FakePermission;
}

export function PermissionChoice({ phone, of: { access } }: PermissionChoiceProps): ReactElement {
  return (
    <Choice<Permission>
      label="Permission"
      options={{ Unasked: 'unasked', Allowed: 'granted', Denied: 'denied' }}
      value={useStore(access).permission}
      onChange={(permission) => outsideTheApp(phone, () => access.setState({ permission }))}
    />
  );
}
