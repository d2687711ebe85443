import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Column } from '../../components/Stack';
import { Caption } from '../../components/Text';
import { useT } from '../../i18n/useT';
import { savedDraft } from '../../services/checkIn/drafts';
import { useCheckInsLeft } from '../../store/useCheckInsLeft';
import { useLocalValue } from '../../store/useLocalQuery';
import { useOpenCheckIn } from '../checkIn/useOpenCheckIn';

export function CheckInButton(): ReactElement {
  const t = useT('home');
  const common = useT('common');
  const openCheckIn = useOpenCheckIn();
  const left = useCheckInsLeft() ?? Infinity;
  const hasDraft = Boolean(useLocalValue(savedDraft).data);
  return (
    <Column gap="sm">
      <Button label={hasDraft ? t('continueDraft') : common('checkIn')} onPress={openCheckIn} />
      {left < Infinity && (
        <Caption centred>{left === 0 ? t('noneLeft') : t('left', { count: left })}</Caption>
      )}
    </Column>
  );
}
