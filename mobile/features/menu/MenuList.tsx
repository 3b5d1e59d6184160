import { useNavigation } from '@react-navigation/native';
import type { MenuItem } from '@workshop/core/api/menu';
import { MenuIndex, SEARCH_PAUSE_MS } from '@workshop/core/quote/menu';
import { priceMenuItem } from '@workshop/core/quote/lines';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Badge, Button, EmptyState, ListRow, SearchField, Text, useListStyle } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { space } from '../../styles';
import { dotted } from '@workshop/core/jobs/words';
import { useMoney } from '../../contexts/useMoney';
import { fitmentWords } from './fitmentWords';

type Listed = { item: MenuItem; name: string };
type OnOpen = (item: MenuItem) => void;

export function MenuList({ menu, onOpen }: { menu: MenuItem[]; onOpen: OnOpen }) {
  const navigation = useNavigation();
  if (menu.length === 0) {
    return (
      <EmptyState
        icon="pricetags-outline"
        title="No menu items yet"
        message="Add them one by one, or import your price list."
      >
        <Button label="Import a menu" variant="plain" onPress={() => navigation.navigate('AdminImports')} />
      </EmptyState>
    );
  }
  // Here a make or model is searched for as well as a name.
  const listed = menu.map((item) => ({ item, name: [item.name, ...item.makes, ...item.models].join(' ') }));
  return <SearchedMenu index={new MenuIndex(listed)} onOpen={onOpen} />;
}

/** The typing is kept here, below the index, so that a key press never builds that again. */
function SearchedMenu({ index, onOpen }: { index: MenuIndex<Listed>; onOpen: OnOpen }) {
  const { dealership } = useProfile();
  const money = useMoney();
  const listStyle = useListStyle();
  const [typed, setTyped] = useState('');
  const [search] = useDebounce(typed.trim(), SEARCH_PAUSE_MS);
  const shown = search ? index.search(search) : index.items;
  return (
    <FlatList
      data={shown}
      keyExtractor={({ item }) => item.id}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[listStyle, styles.list]}
      ListHeaderComponent={<SearchField label="Name, make or model" value={typed} onChangeText={setTyped} />}
      ListHeaderComponentStyle={styles.search}
      ListEmptyComponent={<EmptyState icon="search" title="Nothing matches" message="Try other words." />}
      renderItem={({ item: { item } }) => (
        <ListRow
          title={item.name}
          detail={dotted(
            `${item.labourMinutes} min`,
            fitmentWords(item),
            item.oncePerJob && 'Once per job',
            item.includes.length > 0 && 'Includes other work',
          )}
          onPress={() => onOpen(item)}
          right={
            item.active ? (
              <Text variant="strong" tabular>
                {item.priceOnRequest ? 'On request' : money(priceMenuItem(item, dealership).priceTotal)}
              </Text>
            ) : (
              <Badge label="Off the menu" />
            )
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ list: { gap: 0 }, search: { marginBottom: space.sm } });
