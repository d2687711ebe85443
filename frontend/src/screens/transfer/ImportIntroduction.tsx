import FileBraces from 'lucide-react-native/icons/file-braces';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Introduction } from '../../components/Introduction';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useT } from '../../i18n/useT';
import { ImportPage, type FilePicker } from './ImportPage';

const ORIGINS = [
  { origin: 'pado', icon: FileBraces },
  { origin: 'daylio', icon: Table },
] as const;

export function ImportIntroduction({ picker }: { picker: FilePicker }): ReactElement {
  const t = useT('importing');
  const footer = (
    <>
      {picker.refusal}
      <Button label={t('choose')} busy={picker.isBusy} onPress={picker.open} />
    </>
  );
  return (
    <ImportPage footer={footer}>
      <Introduction title={t('introTitle')} body={t('introBody')} />
      <ListGroup footnote={t('introNote')}>
        {ORIGINS.map(({ origin, icon }) => (
          <ListRow
            key={origin}
            icon={icon}
            label={t(`origin.${origin}`)}
            detail={t(`how.${origin}`)}
            disabled={picker.isBusy}
            onPress={picker.open}
          />
        ))}
      </ListGroup>
    </ImportPage>
  );
}
