import type { Job } from '@workshop/core/api/jobs';
import type { MenuItem } from '@workshop/core/api/menu';
import type { VhcItem } from '@workshop/core/api/vhc-records';
import type { MenuIndex } from '@workshop/core/menu';
import { memo, useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import {
  Button,
  EmptyState,
  Loaded,
  SearchField,
  SectionHeading,
  Sheet,
  sheetListProps,
} from '../../components';
import { useProfile } from '../../contexts/serverData';
import { space } from '../../styles';
import type { CardActions } from '../vhc/cardActions';
import { MenuRow } from './MenuRow';
import { useAddWork } from './useAddWork';
import { SEARCH_PAUSE_MS, useMenu } from './useMenu';

interface Props {
  job: Job;
  item: VhcItem;
  items: VhcItem[];
  similar: VhcItem[];
  actions: CardActions;
  onClose: () => void;
}

/** Menu Pricing: the work that is priced for this vehicle, with what fits the finding on top. */
export function MenuSheet({ job: { vehicle }, item, items, similar, actions, onClose }: Props) {
  const menu = useMenu(vehicle);
  const controller = useProfile().user.role === 'controller';
  const [typed, setTyped] = useState('');
  const [search] = useDebounce(typed.trim(), SEARCH_PAUSE_MS);

  // The rows get one lasting callback, so that a keystroke draws none of them again.
  const addWork = useAddWork(item, items);
  const pick = useRef<(work: MenuItem) => void>(null);
  useLayoutEffect(() => {
    pick.current = async (work) => (await addWork(work)) && onClose();
  });
  const onPick = useCallback((work: MenuItem) => pick.current?.(work), []);

  return (
    <Sheet
      title="Add work"
      caption={`${item.label} · ${vehicle.make ? `${vehicle.make} prices` : 'Prices'}, including VAT`}
      scroll={false}
      onClose={onClose}
      header={<SearchField label="Search the menu" value={typed} onChangeText={setTyped} />}
      footer={
        <Button
          compact
          variant="plain"
          icon="pricetag-outline"
          label={controller ? 'Add a one-off line' : 'Ask for a price'}
          onPress={() => actions.openSheet(controller ? 'oneOffLine' : 'priceRequest', item, typed.trim())}
        />
      }
    >
      <Loaded query={menu}>
        {(index) => (
          <WorkList {...{ index, search, item, similar, controller, onPick }} make={vehicle.make} />
        )}
      </Loaded>
    </Sheet>
  );
}

interface ListProps extends Pick<Props, 'item' | 'similar'> {
  index: MenuIndex<MenuItem>;
  search: string;
  make: string;
  controller: boolean;
  onPick: (work: MenuItem) => void;
}

const RECENT_WORK = 3;

/** Headings and work, with nothing listed twice. */
function browse({ index, item, similar, make }: Pick<ListProps, 'index' | 'item' | 'similar' | 'make'>) {
  const recentIds = new Set(similar.flatMap((other) => other.quoteLines.map((line) => line.menuItemId)));
  const recent = index.items.filter(({ id }) => recentIds.has(id)).slice(0, RECENT_WORK);
  const suggested = new Set([...recent, ...index.suggestFor(item)]);
  const rest = index.items.filter((work) => !suggested.has(work));
  return [
    ...(suggested.size ? ['Suggested', ...suggested] : []),
    ...(rest.length ? [make ? `All for ${make}` : 'For any make', ...rest] : []),
  ];
}

const WorkList = memo(function WorkList({
  index,
  search,
  item,
  similar,
  make,
  controller,
  onPick,
}: ListProps) {
  const { dealership } = useProfile();
  const rows = useMemo(
    () => (search ? index.search(search) : browse({ index, item, similar, make })),
    [index, search, item, similar, make],
  );
  const list = useRef<FlatList>(null);
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search]);

  const otherwise = controller ? 'add a one-off line' : 'ask the controller for a price';
  return (
    <FlatList
      {...sheetListProps}
      ref={list}
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      windowSize={3}
      keyboardDismissMode="on-drag"
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          <View style={styles.heading}>
            <SectionHeading minor title={row} />
          </View>
        ) : (
          <MenuRow work={row} dealership={dealership} onPick={onPick} />
        )
      }
      ListEmptyComponent={
        search ? (
          <EmptyState icon="search" title="Nothing matches" message={`Try other words, or ${otherwise}.`} />
        ) : (
          <EmptyState
            icon="pricetags-outline"
            title="No prices for this vehicle yet"
            message={`For now, ${otherwise}.`}
          />
        )
      }
    />
  );
});

const styles = StyleSheet.create({ heading: { paddingTop: space.md } });
