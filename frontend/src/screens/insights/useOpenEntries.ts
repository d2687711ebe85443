import { useRouter } from '../routes';

export function useOpenEntries(): (title: string, entries: { id: string }[]) => void {
  const router = useRouter();
  return (title, entries) =>
    router.navigate('EntryList', { title, of: entries.map(({ id }) => id) });
}
