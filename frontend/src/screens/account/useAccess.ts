import { listPhones, type Phone } from '@pado/core/api/account';
import { listPasskeys, type SavedPasskey } from '@pado/core/api/passkeys';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsOnline } from '../../store/useApp';
import { useSession } from '../../store/useSession';

/** What can get into the account. Only the server knows, so it is asked on each visit. */
export function useAccess(): UseQueryResult<{ passkeys: SavedPasskey[]; phones: Phone[] }> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['access'],
    enabled: useIsOnline(),
    queryFn: async () => {
      const [passkeys, phones] = await Promise.all([
        api.call(listPasskeys, {}),
        api.call(listPhones, {}),
      ]);
      return { passkeys, phones };
    },
  });
}
