import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { refusalText } from '../../i18n/importWords';
import { useLocale } from '../../i18n/useT';
import { chooseImport, type ImportPreview } from '../../services/transfer/importing';
import { useSession } from '../../store/useSession';
import { ImportIntroduction } from './ImportIntroduction';
import { ImportReview } from './ImportReview';

export function ImportScreen(): ReactElement {
  const locale = useLocale();
  const session = useSession();
  // A preview, and the ratings made in it, stay until another file has been read.
  const [opened, setOpened] = useState<{ preview: ImportPreview; turn: number }>();
  const { error, isPending, mutate } = useMutation({
    mutationFn: async () => {
      const preview = await chooseImport(session);
      if (preview) setOpened((last) => ({ preview, turn: (last?.turn ?? 0) + 1 }));
    },
  });
  const picker = {
    open: () => mutate(),
    isBusy: isPending,
    refusal: error && <Notice isError text={refusalText(locale, error)} />,
  };

  return opened ? (
    <ImportReview key={opened.turn} preview={opened.preview} picker={picker} />
  ) : (
    <ImportIntroduction picker={picker} />
  );
}
