import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import House from 'lucide-react-native/icons/house';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Press } from '../components/Press';
import { Text } from '../components/Text';
import { useT } from '../i18n/useT';
import { useOpenCheckIn } from '../screens/checkIn/useOpenCheckIn';
import type { TabRoutes } from '../screens/routes';
import { radius, size, space } from '../theme/sizes';
import { themedStyles } from '../theme/themedStyles';

const ICONS = { Home: House, History: List, Insights: ChartSpline, Map: MapIcon };
const RAISED_SIZE = 56;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const t = useT('common');
  const styles = useStyles();
  const openCheckIn = useOpenCheckIn();

  function tab(name: keyof TabRoutes): ReactElement {
    const isCurrent = state.routes[state.index]?.name === name;
    const tone = isCurrent ? 'primary' : 'muted';
    return (
      <Press
        role="tab"
        aria-selected={isCurrent}
        haptic="tick"
        onPress={() => navigation.navigate(name)}
        style={[styles.tab, isCurrent && styles.current]}
      >
        <Icon of={ICONS[name]} tone={tone} />
        <Text
          variant="micro"
          weight={isCurrent ? 'semibold' : 'medium'}
          tone={tone}
          maxScale="tight"
        >
          {t(`tabs.${name}`)}
        </Text>
      </Press>
    );
  }

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
      <View role="tablist" style={styles.tabs}>
        {tab('Home')}
        {tab('History')}
        <View style={styles.gap} />
        {tab('Insights')}
        {tab('Map')}
      </View>
      <Press aria-label={t('newCheckIn')} haptic="tick" onPress={openCheckIn} style={styles.raised}>
        <Icon of={Plus} tone="onPrimary" size={size.largeIcon} />
      </Press>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  bar: {
    paddingTop: space.sm,
    paddingHorizontal: space.md,
    borderTopWidth: 1,
    borderTopColor: colours.hairline,
    backgroundColor: colours.card,
  },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.control,
  },
  current: { backgroundColor: colours.primaryTint },
  gap: { width: RAISED_SIZE + space.lg },
  raised: {
    position: 'absolute',
    top: -space.md,
    alignSelf: 'center',
    width: RAISED_SIZE,
    height: RAISED_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colours.primary,
    boxShadow: `0 6px 14px ${colours.shadow}`,
  },
}));
