import type { MenuItem } from '@workshop/core/api/menu';
import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SectionHeading, sheetListProps } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { space } from '../../styles';
import { MenuRow } from './MenuRow';

/** A piece of work, or a heading. */
export type Entry = MenuItem | string;

interface Props {
  entries: Entry[];
  /** The list goes back to its top when this changes. */
  search: string;
  onPick: (work: MenuItem) => void;
}

export function WorkRows({ entries, search, onPick }: Props) {
  const { dealership } = useProfile();
  const list = useRef<FlatList>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search]);
  return (
    <FlatList<Entry>
      {...sheetListProps}
      ref={list}
      data={entries}
      // A row is kept by its place, because new words in it cost far less than a new row.
      keyExtractor={(_, place) => String(place)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <View style={styles.heading}>
            <SectionHeading minor title={item} />
          </View>
        ) : (
          <MenuRow work={item} dealership={dealership} onPick={onPick} />
        )
      }
      windowSize={3}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.md } });
