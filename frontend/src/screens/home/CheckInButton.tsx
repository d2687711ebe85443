import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useT } from '../../i18n/useT';
import { useCheckInsLeft } from '../../store/useCheckInsLeft';
import { useOpenCheckIn } from '../checkIn/useOpenCheckIn';

export function CheckInButton(): ReactElement {
  const t = useT('home');
  const common = useT('common');
  const openCheckIn = useOpenCheckIn();
  const left = useCheckInsLeft() ?? Infinity;
  return (
    <Column gap="sm">
      <Button label={common('checkIn')} onPress={openCheckIn} />
      {left < Infinity && (
        <Text variant="caption" tone="muted" centred>
          {left === 0 ? t('noneLeft') : t('left', { count: left })}
        </Text>
      )}
    </Column>
  );
}
