import type { VhcItem } from '@workshop/core/api/vhc-records';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles';
import type { CardActions } from './cardActions';
import { FoldedItem } from './FoldedItem';
import { GroupHeading } from './GroupHeading';
import { ItemCard } from './ItemCard';
import { StickySections } from './StickySections';
import type { Anchors } from './useAnchors';
import { useGroups } from './useGroups';

/** Enough to fill a screen. The rest follow in the background, so that a long check opens as fast as a short one. */
const FIRST_CARDS = 8;

export const groupAnchor = (name: string) => `group ${name}`;

interface Props {
  jobId: string;
  items: VhcItem[];
  heldOpen: { id: string }[];
  pointedOut?: string;
  actions: CardActions;
  anchors: Anchors;
  onFold: (group: string) => void;
  before: ReactNode;
  after: ReactNode;
}

export function ItemList({
  jobId,
  items,
  heldOpen,
  pointedOut,
  actions,
  anchors,
  onFold,
  before,
  after,
}: Props) {
  const { groups, actions: groupActions } = useGroups(jobId, items, onFold);
  const drawAll = useDeferredValue(true, false);
  const firstCards = drawAll
    ? undefined
    : items.filter(({ status }) => status !== 'ok').slice(0, FIRST_CARDS);

  const row = (item: VhcItem, groupFolded: boolean) => {
    const open = item.status !== 'ok' || heldOpen.some(({ id }) => id === item.id);
    if (open ? firstCards && !firstCards.includes(item) : groupFolded) return null;
    return (
      <View key={item.id} ref={anchors.at(item.id)} collapsable={false} style={styles.row}>
        {open ? (
          <ItemCard
            item={item}
            actions={actions}
            pointedOut={item.id === pointedOut && item.status === 'unset'}
          />
        ) : (
          <FoldedItem item={item} actions={actions} />
        )}
      </View>
    );
  };

  const sections = groups.map(({ name, items: members, folded, undoIds }) => ({
    key: name,
    heading: (
      <GroupHeading
        name={name}
        unsetIds={members.flatMap(({ id, status }) => (status === 'unset' ? id : [])).join(' ')}
        okCount={members.filter(({ status }) => status === 'ok').length}
        folded={folded}
        undoIds={undoIds}
        actions={groupActions}
      />
    ),
    body: (
      <View ref={anchors.at(groupAnchor(name))} collapsable={false}>
        {members.map((item) => row(item, folded))}
      </View>
    ),
  }));

  return <StickySections {...anchors.scrollProps} before={before} sections={sections} after={after} />;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.gutter, paddingTop: 2, paddingBottom: 6 },
});
