import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { pleasureColour, textColourOn } from '../../theme/pleasureColour';
import { radius, space } from '../../theme/sizes';
import { useTheme } from '../../theme/Theme';
import { themedStyles } from '../../theme/themedStyles';

interface MoodTileProps {
  label: string;
  /** Null leaves an empty outline, so that nothing logged never looks like a neutral mood. */
  pleasure: number | null;
  isToday?: boolean;
}

/** A day or a month in the colour of its mean Pleasure. It fills its parent. */
export function MoodTile({ label, pleasure, isToday }: MoodTileProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const fill = pleasure === null ? null : pleasureColour(pleasure, colours.pleasure);
  const ink = fill ? textColourOn(fill) : colours.muted;
  return (
    <View style={[styles.tile, fill ? { backgroundColor: fill } : styles.empty]}>
      <Text
        variant="caption"
        weight={isToday ? 'semibold' : 'medium'}
        maxScale="picture"
        style={{ color: ink }}
      >
        {label}
      </Text>
      {isToday && <View style={[styles.today, { backgroundColor: ink }]} />}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  empty: { borderWidth: 1, borderStyle: 'dashed', borderColor: colours.pleasure[2] },
  today: {
    position: 'absolute',
    bottom: space.xs,
    width: space.xs,
    height: space.xs,
    borderRadius: radius.pill,
  },
}));
