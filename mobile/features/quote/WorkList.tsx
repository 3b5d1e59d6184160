import type { MenuItem } from '@workshop/core/api/menu';
import type { VhcItem } from '@workshop/core/api/vhc-records';
import type { MenuIndex } from '@workshop/core/menu';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Box, EmptyState, SectionHeading, sheetListProps, useFrameLater } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { space } from '../../styles';
import { MenuRow } from './MenuRow';
import type { MenuSearch } from './MenuSearch';

const RECENT_WORK = 3;
/** As many as show above the keyboard. They are drawn at once, and the rest just after. */
const FIRST_ROWS = 6;

type Entry = MenuItem | string;

interface Props {
  index: MenuIndex<MenuItem>;
  store: MenuSearch;
  item: VhcItem;
  similar: VhcItem[];
  make: string;
  onPick: (work: MenuItem) => void;
}

/** Headings and work, with nothing listed twice. */
function browse({ index, item, similar, make }: Omit<Props, 'store' | 'onPick'>): Entry[] {
  const recentIds = new Set(similar.flatMap((other) => other.quoteLines.map((line) => line.menuItemId)));
  const recent = index.items.filter(({ id }) => recentIds.has(id)).slice(0, RECENT_WORK);
  const suggested = new Set([...recent, ...index.suggestFor(item)]);
  const rest = index.items.filter((work) => !suggested.has(work));
  return [
    ...(suggested.size ? ['Suggested', ...suggested] : []),
    ...(rest.length ? [make ? `All for ${make}` : 'For any make', ...rest] : []),
  ];
}

/** A row is kept by its place, because new words in it cost far less than a new row. */
const byPlace = (_: Entry, place: number) => String(place);

export function WorkList({ index, store, item, similar, make, onPick }: Props) {
  const { user, dealership } = useProfile();
  const search = useStore(store, (state) => state.search);
  const entries = useMemo(
    () => (search ? index.search(search) : browse({ index, item, similar, make })),
    [index, search, item, similar, make],
  );
  // The rows below keep their old words for that moment, which costs less than removing them and making them again.
  const earlier = useFrameLater(entries);
  const shown =
    earlier === entries
      ? entries
      : [...entries.slice(0, FIRST_ROWS), ...earlier.slice(FIRST_ROWS, entries.length)];
  const list = useRef<FlatList>(null);
  const scrolled = useRef(false);
  useEffect(() => {
    if (scrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search]);

  const renderEntry = useCallback(
    ({ item: entry }: { item: Entry }) =>
      typeof entry === 'string' ? (
        <Box style={styles.heading}>
          <SectionHeading minor title={entry} />
        </Box>
      ) : (
        <MenuRow work={entry} dealership={dealership} onPick={onPick} />
      ),
    [dealership, onPick],
  );

  if (entries.length === 0) {
    const otherwise = user.role === 'controller' ? 'add a one-off line' : 'ask the controller for a price';
    return search ? (
      <EmptyState icon="search" title="Nothing matches" message={`Try other words, or ${otherwise}.`} />
    ) : (
      <EmptyState
        icon="pricetags-outline"
        title="No prices for this vehicle yet"
        message={`For now, ${otherwise}.`}
      />
    );
  }
  return (
    <FlatList
      {...sheetListProps}
      ref={list}
      data={shown}
      keyExtractor={byPlace}
      renderItem={renderEntry}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y > 0)}
      windowSize={3}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.md } });
