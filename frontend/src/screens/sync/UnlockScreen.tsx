import MapPin from 'lucide-react-native/icons/map-pin';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { Introduction } from '../../components/Introduction';
import { Screen } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useT } from '../../i18n/useT';
import { useLockedCounts } from '../../store/useSync';
import { size } from '../../theme/sizes';
import { themedStyles } from '../../theme/themedStyles';
import { useUnlockForm } from './useUnlockForm';

/** Latin letters even where the usual keyboard is Korean, and nothing for it to learn. */
const CODE_KEYBOARD = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

export function UnlockScreen(): ReactElement {
  const t = useT('sync');
  const { field, submit, isBusy } = useUnlockForm();
  return (
    <Screen
      header={<Header title={t('unlock.title')} />}
      footer={<Button label={t('unlock.action')} busy={isBusy} onPress={submit} />}
    >
      <Introduction title={t('unlock.heading')} body={t('unlock.body')} />
      <TextField
        {...field}
        label={t('code.title')}
        multiline
        keyboardType={CODE_KEYBOARD}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={submit}
        style={useStyles().code}
      />
      <Card>
        <Column gap="xs">
          <Text weight="semibold">{t('unlock.lostTitle')}</Text>
          <Caption>{t('unlock.lostBody')}</Caption>
        </Column>
        <WhatIsLocked />
      </Card>
    </Screen>
  );
}

function WhatIsLocked(): ReactElement {
  const t = useT('sync');
  const { notes = 0, places = 0 } = useLockedCounts() ?? {};
  return (
    <Row wrap>
      {notes > 0 && (
        <Badge tone="primary" icon={PenLine} label={t('unlock.notes', { count: notes })} />
      )}
      {places > 0 && (
        <Badge tone="primary" icon={MapPin} label={t('unlock.places', { count: places })} />
      )}
    </Row>
  );
}

const useStyles = themedStyles(({ textScale }) => ({
  code: { minHeight: 1.5 * size.button * textScale, letterSpacing: 1 },
}));
