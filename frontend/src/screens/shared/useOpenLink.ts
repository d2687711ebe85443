import { showToast } from '../../components/Toast';
import { useT } from '../../i18n/useT';
import { useDevice } from '../../store/useApp';

/** Hands an address to the system. If nothing here can open it, shows it for use elsewhere. */
export function useOpenLink(): (url: string) => void {
  const t = useT('about');
  const { links } = useDevice();
  return (url) =>
    void links
      .open(url)
      .catch(() => showToast(t('cannotOpen', { address: url.replace(/^\w+:\/*/, '') })));
}
