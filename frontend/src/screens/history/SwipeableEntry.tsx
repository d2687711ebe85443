import type { ListedEntry } from '@pado/core/model/entry';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useLayoutEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Press } from '../../components/Press';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { feelingName } from '../../i18n/moodWords';
import { useFormat, useLocale, useT } from '../../i18n/useT';
import { radius, space } from '../../theme/sizes';
import { themedStyles } from '../../theme/themedStyles';
import { useRouter } from '../routes';
import { EntrySummary } from '../shared/EntrySummary';

const DELETING_DISTANCE = 110;

/** An entry, and whether it opens or closes its day's card. */
export interface PlacedEntry {
  entry: ListedEntry;
  isFirst: boolean;
  isLast: boolean;
}

interface SwipeableEntryProps extends PlacedEntry {
  /** Adds a button, for those who would rather not swipe. */
  showsDelete?: boolean;
  onDelete: (entryId: string, outcomes?: { onError: () => void }) => void;
}

function DeleteCue(): ReactElement {
  return (
    <Row grow aria-hidden style={useStyles().cue}>
      <Icon of={Trash} tone="danger" />
      <Text weight="semibold" tone="danger">
        {useT('common')('delete')}
      </Text>
    </Row>
  );
}

const renderDeleteCue = (): ReactElement => <DeleteCue />;

export const SwipeableEntry = memo(function SwipeableEntry({
  entry,
  isFirst,
  isLast,
  showsDelete,
  onDelete,
}: SwipeableEntryProps): ReactElement {
  const t = useT('history');
  const styles = useStyles();
  const router = useRouter();
  const swipeable = useRef<SwipeableMethods>(null);
  const hasSwiped = useRef(false);
  const slideBack = (): void => swipeable.current?.close();
  const deleteLabel = t('deleteEntry', {
    feeling: feelingName(useLocale(), entry),
    time: useFormat().time(entry),
  });

  // The list reuses this row for other entries.
  useLayoutEffect(() => {
    if (hasSwiped.current) swipeable.current?.reset();
    hasSwiped.current = false;
  }, [entry]);

  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <Swipeable
        ref={swipeable}
        renderRightActions={renderDeleteCue}
        rightThreshold={DELETING_DISTANCE}
        onSwipeableOpenStartDrag={() => (hasSwiped.current = true)}
        onSwipeableClose={() => (hasSwiped.current = false)}
        onSwipeableWillOpen={() => onDelete(entry.id, { onError: slideBack })}
        childrenContainerStyle={styles.face}
      >
        <Press
          onPress={() => hasSwiped.current || router.navigate('EntryDetail', { entryId: entry.id })}
          accessibilityActions={[{ name: 'delete', label: deleteLabel }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' && onDelete(entry.id)
          }
          style={styles.summary}
        >
          <EntrySummary entry={entry} />
        </Press>
        {showsDelete && (
          <IconButton icon={Trash} label={deleteLabel} onPress={() => onDelete(entry.id)} />
        )}
      </Swipeable>
    </View>
  );
});

const useStyles = themedStyles(({ colours, surfaces }) => ({
  // Padding stands in for the top line: the list misses a reused row's one-point change in height.
  row: { ...surfaces.outlined, overflow: 'hidden', paddingTop: 1, borderTopWidth: 0 },
  first: {
    paddingTop: 0,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    backgroundColor: colours.card,
  },
  summary: { flex: 1, paddingVertical: space.xs },
  cue: {
    justifyContent: 'flex-end',
    paddingHorizontal: space.xl,
    backgroundColor: colours.dangerTint,
  },
}));
