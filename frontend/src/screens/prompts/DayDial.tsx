import type { PromptWindow } from '@pado/core/model/promptWindow';
import { windowLength } from '@pado/core/prompts/promptDay';
import { DAY_MINUTES, minutesOf } from '@pado/core/time/localTime';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { useT } from '../../i18n/useT';
import { size, space } from '../../theme/sizes';
import { useTheme } from '../../theme/Theme';

const DIAMETER = 132;
const CENTRE = DIAMETER / 2;
const RING_WIDTH = 18;
const RING_RADIUS = CENTRE - RING_WIDTH / 2;
const DOT_RADIUS = 4.5;

/** Midnight is at the top, and the day runs clockwise. */
function pointAt(minute: number): { cx: number; cy: number } {
  const angle = (2 * Math.PI * minute) / DAY_MINUTES;
  return { cx: CENTRE + RING_RADIUS * Math.sin(angle), cy: CENTRE - RING_RADIUS * Math.cos(angle) };
}

function arcOf(window: PromptWindow): string {
  // An arc of no length would not be drawn at all.
  const length = Math.max(1, windowLength(window));
  const from = pointAt(minutesOf(window.start));
  const to = pointAt(minutesOf(window.start) + length);
  const isLong = Number(length > DAY_MINUTES / 2);
  return `M${from.cx} ${from.cy}A${RING_RADIUS} ${RING_RADIUS} 0 ${isLong} 1 ${to.cx} ${to.cy}`;
}

function SmallLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="micro" tone="muted" maxScale="tight">
      {children}
    </Text>
  );
}

interface DayDialProps {
  windows: PromptWindow[];
  /** Minutes of the day. */
  prompts: number[];
}

/** The day as a 24-hour clock, on which a night is one arc like any other window. */
export function DayDial({ windows, prompts }: DayDialProps): ReactElement {
  const t = useT('prompts');
  const { colours } = useTheme();
  const ring = { fill: 'none', strokeWidth: RING_WIDTH, strokeLinecap: 'round' } as const;
  return (
    <Column
      accessible
      role="img"
      aria-label={t('dial', { count: prompts.length })}
      gap="xs"
      centred
    >
      <SmallLabel>{t('hour.midnight')}</SmallLabel>
      <Row style={styles.across}>
        <Column grow style={styles.left}>
          <SmallLabel>{t('hour.evening')}</SmallLabel>
        </Column>
        <View>
          <Svg width={DIAMETER} height={DIAMETER}>
            <Circle {...ring} cx={CENTRE} cy={CENTRE} r={RING_RADIUS} stroke={colours.hairline} />
            {windows
              .filter(({ enabled }) => enabled)
              .map((window) => (
                <Path key={window.id} {...ring} d={arcOf(window)} stroke={colours.primary} />
              ))}
            {prompts.map((minute) => (
              <Circle key={minute} {...pointAt(minute)} r={DOT_RADIUS} fill={colours.onPrimary} />
            ))}
          </Svg>
          <Column centred style={styles.face}>
            <Icon of={Moon} tone="muted" size={size.smallIcon} />
            <Row gap="xs" style={styles.count}>
              <Text variant="title" maxScale="tight">
                {prompts.length}
              </Text>
              <Caption maxScale="tight">{t('aDay')}</Caption>
            </Row>
            <Icon of={Sun} tone="muted" size={size.smallIcon} />
          </Column>
        </View>
        <Column grow>
          <SmallLabel>{t('hour.morning')}</SmallLabel>
        </Column>
      </Row>
      <SmallLabel>{t('hour.noon')}</SmallLabel>
    </Column>
  );
}

const styles = StyleSheet.create({
  across: { alignSelf: 'stretch' },
  left: { alignItems: 'flex-end' },
  face: { position: 'absolute', inset: RING_WIDTH + space.sm, justifyContent: 'space-between' },
  count: { alignItems: 'baseline' },
});
