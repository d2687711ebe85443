import type { Tendency } from '@pado/core/actions/whatHelps';
import type { ReactElement } from 'react';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { WaveGlyph } from '../../components/wave/WaveGlyph';
import { useFormat, useT } from '../../i18n/useT';
import { radius, space } from '../../theme/sizes';
import { themedStyles } from '../../theme/themedStyles';
import { ACTION_ICONS } from './actionIcons';

function Outcome({ label, pleasure }: { label: string; pleasure: number }): ReactElement {
  return (
    <Column accessible gap="xs" style={useStyles().outcome}>
      <Row>
        <WaveGlyph mood={{ pleasure, arousal: null, dominance: null }} size={space.xxl} />
        <Text variant="figure">{useFormat().signed(pleasure)}</Text>
      </Row>
      <Caption>{label}</Caption>
    </Column>
  );
}

export function TendencyRow({
  action,
  direction,
  afterDoing,
  afterSkipping,
}: Tendency): ReactElement {
  const t = useT('coach');
  const actions = useT('actions');
  return (
    <>
      <Row gap="md">
        <IconTile of={ACTION_ICONS[action]} />
        <Text weight="semibold">{actions(`${action}.title`)}</Text>
      </Row>
      <Text>{t(`helps.${direction}`)}</Text>
      <Row wrap>
        <Outcome label={t('helps.done', { times: afterDoing.count })} pleasure={afterDoing.mean} />
        <Outcome
          label={t('helps.skipped', { times: afterSkipping.count })}
          pleasure={afterSkipping.mean}
        />
      </Row>
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  outcome: {
    flexGrow: 1,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colours.background,
  },
}));
