import { rateEntries, rateMoods, type MoodRatings } from '@pado/core/transfer/readImport';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useHaptics } from '../../components/useHaptics';
import { useT } from '../../i18n/useT';
import { saveImport, type ImportPreview } from '../../services/transfer/importing';
import { useSession } from '../../store/useSession';
import { FileSummary } from './FileSummary';
import { ImportPage, type FilePicker } from './ImportPage';
import { ImportDone, ImportProgress } from './ImportProgress';
import { MoodMapping } from './MoodMapping';
import { SkippedRows } from './SkippedRows';

interface ImportReviewProps {
  preview: ImportPreview;
  picker: FilePicker;
}

export function ImportReview({ preview, picker }: ImportReviewProps): ReactElement {
  const { file, counts } = preview;
  const t = useT('importing');
  const session = useSession();
  const play = useHaptics();
  const [ratings, setRatings] = useState<MoodRatings>(new Map());
  const [restoreDeleted, setRestoreDeleted] = useState(false);
  const [progress, onProgress] = useState(0);
  const saving = useMutation({
    mutationFn: () =>
      saveImport(session, rateEntries(file, ratings), { restoreDeleted, onProgress }),
    onSuccess: () => play('success'),
    onError: () => onProgress(0),
    gcTime: 0,
  });
  if (saving.isPending) return <ImportProgress fraction={progress} />;
  if (saving.isSuccess) return <ImportDone count={saving.data} />;

  const count = counts.new + (restoreDeleted ? counts.deleted : 0);
  const hasNews = count + counts.healthDays > 0;
  const unrated = rateMoods(file.moods, ratings).filter(({ pleasure }) => pleasure === null).length;
  const label = count > 0 ? t('importEntries', { count }) : t('import');
  const another = { label: t('chooseAnother'), busy: picker.isBusy, onPress: picker.open };
  const save = {
    label: unrated > 0 ? t('toRate', { count: unrated }) : label,
    disabled: unrated > 0 || picker.isBusy,
    onPress: saving.mutate,
  };
  const footer = (
    <>
      {picker.refusal}
      <Button {...(hasNews ? save : another)} />
    </>
  );
  const mapping = { moods: hasNews ? file.moods : [], ratings, onChange: setRatings };

  return (
    <ImportPage footer={footer}>
      {saving.isError && <Notice isError text={t('failed')} />}
      <FileSummary {...preview} isRestoring={restoreDeleted} onRestore={setRestoreDeleted} />
      {!hasNews && <Notice text={t('nothingNew')} />}
      <MoodMapping of="ownMoods" {...mapping} />
      <SkippedRows rows={file.skipped} />
      <MoodMapping of="knownMoods" {...mapping} />
      {hasNews && <Button {...another} look="plain" compact />}
    </ImportPage>
  );
}
