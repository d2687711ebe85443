import type { Axis } from '@pado/core/mood/draft';
import type { ReactElement } from 'react';
import type { TextProps, ViewProps } from 'react-native';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useT } from '../../i18n/useT';

/** Words in a picture grow only so far, because the picture does not. */
export function AxisLabel(props: Pick<TextProps, 'style' | 'children'>): ReactElement {
  return <Text {...props} variant="micro" tone="muted" maxScale="picture" />;
}

/** The words for an axis's two ends, and its name between them if asked for. */
export function AxisEnds({
  axis,
  isNamed,
  style,
}: { axis: Axis; isNamed?: boolean } & Pick<ViewProps, 'style'>): ReactElement {
  const t = useT('mood');
  return (
    <Row aria-hidden spread style={style}>
      <AxisLabel style={{ flex: 1 }}>{t(`axis.${axis}.low`)}</AxisLabel>
      {isNamed && (
        <Text variant="micro" weight="semibold" maxScale="picture">
          {t(`axis.${axis}.name`)}
        </Text>
      )}
      <AxisLabel style={{ flex: 1, textAlign: 'right' }}>{t(`axis.${axis}.high`)}</AxisLabel>
    </Row>
  );
}
