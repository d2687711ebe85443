import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { wantsLocation } from '../../database/places';
import { readLocationAccess, type LocationAccess } from '../../services/location/access';
import { useDevice } from '../../store/useApp';
import { useLocalQuery } from '../../store/useLocalQuery';

export function useLocationAccess(): UseQueryResult<LocationAccess> {
  const { visibility } = useDevice();
  const access = useLocalQuery({
    key: ['locationAccess'],
    topics: [wantsLocation.topic],
    read: readLocationAccess,
  });

  // The permission changes in the phone's settings, while the app is away.
  const { refetch } = access;
  useEffect(
    () => visibility.subscribe((state) => state === 'active' && void refetch()),
    [visibility, refetch],
  );
  return access;
}
