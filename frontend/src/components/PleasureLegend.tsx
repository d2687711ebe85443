import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useT } from '../i18n/useT';
import { PLEASURE_STOPS } from '../theme/colours';
import { radius, space } from '../theme/sizes';
import { useTheme } from '../theme/Theme';
import { Row } from './Stack';
import { Caption } from './Text';

/** What the colours of Pleasure mean. A screen reader hears the figures instead. */
export function PleasureLegend(): ReactElement {
  const t = useT('mood');
  const ramp = useTheme().colours.pleasure;
  const id = useId();
  const end = (side: 'low' | 'high'): ReactElement => (
    <Caption maxScale="picture">{t(`axis.pleasure.${side}`)}</Caption>
  );
  return (
    <Row aria-hidden>
      {end('low')}
      <View style={styles.bar}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={id}>
              {PLEASURE_STOPS.map((pleasure, step) => (
                <Stop key={pleasure} offset={(pleasure + 1) / 2} stopColor={ramp[step]} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${id})`} />
        </Svg>
      </View>
      {end('high')}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: space.sm, overflow: 'hidden', borderRadius: radius.pill },
});
