import { utf8 } from '@scure/base';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useT } from '../../i18n/useT';
import { shareFile } from '../../services/transfer/shareFile';
import { useDevice } from '../../store/useApp';
import { radius, space } from '../../theme/sizes';
import { themedStyles } from '../../theme/themedStyles';
import { useAction } from '../shared/useAction';

export function CodeCard({ code }: { code: string }): ReactElement {
  const t = useT('sync');
  const styles = useStyles();
  const { clipboard } = useDevice();
  const groups = code.split('-');
  // Otherwise a screen reader tries to pronounce each group as a word.
  const spelledOut = groups.map((group) => [...group].join(' ')).join(', ');
  const saveFile = useAction((session) =>
    shareFile(session, 'recovery-code', 'txt', utf8.decode(t('code.file', { code }))),
  );

  function copy(): void {
    clipboard.copy(code);
    showToast(t('code.copied'));
  }

  return (
    <Card>
      <View accessible role="img" aria-label={spelledOut} style={styles.code}>
        {groups.map((group, index) => (
          <Text key={index} variant="subheading" maxScale="roomy" centred style={styles.group}>
            {group}
          </Text>
        ))}
      </View>
      <Row wrap>
        <Button
          compact
          look="soft"
          icon={Copy}
          label={t('code.copy')}
          onPress={copy}
          style={styles.button}
        />
        <Button
          compact
          look="soft"
          icon={Share}
          label={t('code.saveFile')}
          busy={saveFile.isPending}
          onPress={saveFile.mutate}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(({ colours, textScale, isNarrow, isCramped }) => ({
  code: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: isCramped ? space.sm : space.lg,
    paddingVertical: isCramped ? space.lg : space.xxl,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    backgroundColor: colours.primaryTint,
  },
  group: { minWidth: textScale > 1 || isNarrow ? '50%' : '25%', letterSpacing: 1 },
  button: { flexGrow: 1 },
}));
