import type { ListedEntry } from '@pado/core/model/entry';
import type { LocalDate } from '@pado/core/time/localTime';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Loaded } from '../../components/Loaded';
import { ScrollEdge } from '../../components/ScrollEdge';
import { SectionLabel } from '../../components/Section';
import { useScrollEdges } from '../../components/useScrollEdges';
import { useFormat } from '../../i18n/useT';
import { deleteEntry } from '../../services/entries/deleteEntry';
import { useToday } from '../../store/useClock';
import { space } from '../../theme/sizes';
import { themedStyles } from '../../theme/themedStyles';
import { useAction } from '../shared/useAction';
import { SwipeableEntry, type PlacedEntry } from './SwipeableEntry';

type Line = LocalDate | PlacedEntry;

/** FlashList would hold its place, which leaves a restored or new first row out of sight. */
const FOLLOW_THE_TOP = { disabled: true };

function linesOf(entries: ListedEntry[]): Line[] {
  return entries.flatMap((entry, index) => {
    const isFirst = entries[index - 1]?.localDate !== entry.localDate;
    const isLast = entries[index + 1]?.localDate !== entry.localDate;
    return [...(isFirst ? [entry.localDate] : []), { entry, isFirst, isLast }];
  });
}

interface EntriesByDayProps {
  pages: UseInfiniteQueryResult<ListedEntry[]>;
  /** What is being listed. When it changes, the list returns to its top. */
  subject: unknown;
  showsDelete?: boolean;
  /** Shown when there are no entries. */
  children: ReactNode;
}

export function EntriesByDay({
  pages,
  subject,
  showsDelete,
  children,
}: EntriesByDayProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const list = useRef<FlashListRef<Line>>(null);
  const lines = useMemo(() => linesOf(pages.data ?? []), [pages.data]);
  const { hasMoreAbove, watch } = useScrollEdges();
  const deletion = useAction(deleteEntry);
  useEffect(() => list.current?.scrollToTop(), [subject]);

  function renderLine({ item }: { item: Line }): ReactElement {
    return typeof item === 'string' ? (
      <View style={styles.day}>
        <SectionLabel>{format.relativeDate(item, today)}</SectionLabel>
      </View>
    ) : (
      <SwipeableEntry {...item} showsDelete={showsDelete} onDelete={deletion.mutate} />
    );
  }

  return (
    <Loaded query={pages}>
      {({ length }) =>
        length === 0 ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.page, styles.empty]}
          >
            {children}
          </ScrollView>
        ) : (
          <>
            <FlashList
              ref={list}
              data={lines}
              renderItem={renderLine}
              keyExtractor={(line) => (typeof line === 'string' ? line : line.entry.id)}
              getItemType={(line) => typeof line}
              onEndReached={() =>
                pages.hasNextPage && void pages.fetchNextPage({ cancelRefetch: false })
              }
              onScroll={watch.onScroll}
              onEndReachedThreshold={2}
              maintainVisibleContentPosition={FOLLOW_THE_TOP}
              keyboardDismissMode="on-drag"
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.page}
            />
            {hasMoreAbove && <ScrollEdge at="top" />}
          </>
        )
      }
    </Loaded>
  );
}

const useStyles = themedStyles(({ gutter }) => ({
  page: { paddingHorizontal: gutter, paddingBottom: space.section },
  empty: { flexGrow: 1 },
  day: { paddingVertical: space.sm },
}));
