import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import FileBraces from 'lucide-react-native/icons/file-braces';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { refusalText } from '../../i18n/importWords';
import { useLocale, useT } from '../../i18n/useT';
import { chooseImport } from '../../services/transfer/importing';
import { useSession } from '../../store/useSession';
import { ImportPage } from './ImportPage';
import { ImportReview } from './ImportReview';

const ORIGINS = [
  { origin: 'pado', icon: FileBraces },
  { origin: 'daylio', icon: Table },
] as const;

export function ImportScreen(): ReactElement {
  const t = useT('importing');
  const locale = useLocale();
  const session = useSession();
  const choosing = useMutation({ mutationFn: () => chooseImport(session), gcTime: 0 });
  const { data: preview, error, isPending, mutate: choose } = choosing;
  if (preview) return <ImportReview preview={preview} onChooseAnother={choose} />;

  return (
    <ImportPage footer={<Button label={t('choose')} busy={isPending} onPress={choose} />}>
      {error && <Notice isError text={refusalText(locale, error)} />}
      {!error && <EmptyState icon={Download} title={t('introTitle')} body={t('introBody')} />}
      <ListGroup>
        {ORIGINS.map(({ origin, icon }) => (
          <ListRow
            key={origin}
            icon={icon}
            label={t(`origin.${origin}`)}
            detail={t(`how.${origin}`)}
            disabled={isPending}
            onPress={choose}
          />
        ))}
      </ListGroup>
    </ImportPage>
  );
}
