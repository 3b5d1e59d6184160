import type { VhcItem } from '@workshop/core/api/vhc-records';
import { useLayoutEffect, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ViewProps } from 'react-native';
import { useColumn } from '../../components';
import { space } from '../../styles';
import { useInspection } from '../vhc/inspection';
import { LIST_TOP, shapeOf } from '../vhc/listPlaces';
import type { ListState } from '../vhc/listState';
import { FoldedItem } from './FoldedItem';
import { GroupHeading, PinnedHeading } from './GroupHeading';
import { ItemCard } from './ItemCard';
import { useRows, type Row } from './useRows';

/** Enough to fill a phone's screen. */
const FIRST_ROWS = 6;
/** The screen in view, and three on each side of it. */
const SCREENS_DRAWN = 7;

/** Without it, one changed row renders every drawn cell again. React Native's types leave this prop out. */
const UNCHANGED_CELLS_STAY = { strictMode: true };

function Measured({ shape, ...view }: ViewProps & { shape: string }) {
  const { places } = useInspection();
  return <View {...view} onLayout={(event) => places.setHeight(shape, event.nativeEvent.layout.height)} />;
}

function Entry({ row }: { row: Row }) {
  return (
    <Measured shape={shapeOf(row)} style={row.kind !== 'heading' && styles.item}>
      {row.kind === 'heading' ? (
        <GroupHeading row={row} />
      ) : row.kind === 'card' ? (
        <ItemCard item={row.item} pointedOut={row.pointedOut} />
      ) : (
        <FoldedItem item={row.item} />
      )}
    </Measured>
  );
}

interface Props {
  items: VhcItem[];
  state: ListState;
  before: ReactElement;
  after: ReactElement;
}

export function ItemList({ items, state, before, after }: Props) {
  const { setList, setRows, setScrolled, layoutOf, endJump } = useInspection().places;
  const rows = useRows(items, state);
  const column = useColumn();
  useLayoutEffect(() => setRows(rows), [setRows, rows]);
  return (
    <View style={styles.list}>
      <PinnedHeading rows={rows} />
      <FlatList<Row>
        testID="vhc-list"
        ref={setList}
        data={rows}
        renderItem={({ item }) => <Entry row={item} />}
        {...UNCHANGED_CELLS_STAY}
        getItemLayout={layoutOf}
        ListHeaderComponent={<Measured shape={LIST_TOP}>{before}</Measured>}
        ListFooterComponent={after}
        initialNumToRender={FIRST_ROWS}
        windowSize={SCREENS_DRAWN}
        // Android would take the keyboard from a reading that scrolls out of view.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={(event) => setScrolled(event.nativeEvent.contentOffset.y)}
        onTouchMove={endJump}
        contentContainerStyle={column}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  item: { paddingHorizontal: space.gutter, paddingTop: 2, paddingBottom: 6 },
});
