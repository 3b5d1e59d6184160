import type { MenuItem } from '@workshop/core/api/menu';
import { createContext, memo, use, useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SectionHeading, sheetListProps, useFrameLater } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { space } from '../../styles';
import { MenuRow } from './MenuRow';

/** As many as show above the keyboard. */
const FIRST_ROWS = 4;

/** A piece of work, or a heading. */
export type Entry = MenuItem | string;

interface Props {
  entries: Entry[];
  /** The list goes back to its top when this changes. */
  search: string;
  onPick: (work: MenuItem) => void;
}

function Row({ entry, onPick }: { entry: Entry } & Pick<Props, 'onPick'>) {
  const { dealership } = useProfile();
  if (typeof entry !== 'string') return <MenuRow work={entry} dealership={dealership} onPick={onPick} />;
  return (
    <View style={styles.heading}>
      <SectionHeading minor title={entry} />
    </View>
  );
}

const Latest = createContext<Entry[]>([]);

// A row is kept by its place, because new words in it cost far less than a new row.

function FirstRows({ onPick }: Pick<Props, 'onPick'>) {
  const entries = use(Latest).slice(0, FIRST_ROWS);
  return entries.map((entry, place) => <Row key={place} entry={entry} onPick={onPick} />);
}

const List = memo(function List({ entries, search, onPick }: Props) {
  const list = useRef<FlatList>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search]);
  return (
    <FlatList
      {...sheetListProps}
      ref={list}
      ListHeaderComponent={<FirstRows onPick={onPick} />}
      data={useMemo(() => entries.slice(FIRST_ROWS), [entries])}
      keyExtractor={(_, place) => String(place)}
      renderItem={({ item }) => <Row entry={item} onPick={onPick} />}
      initialNumToRender={2 * FIRST_ROWS}
      windowSize={3}
    />
  );
});

/** A search's first rows are drawn at once, and the list beneath them a frame later. */
export function WorkRows({ entries, search, onPick }: Props) {
  return (
    <Latest value={entries}>
      <List entries={useFrameLater(entries)} search={useFrameLater(search)} onPick={onPick} />
    </Latest>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.md } });
