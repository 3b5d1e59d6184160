import type { VhcItem } from '@workshop/core/api/vhc-records';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '../../styles';
import { FoldedItem } from './FoldedItem';
import { GroupHeading } from './GroupHeading';
import { groupAnchor, HEADING_HEIGHT, useInspection } from './inspection';
import { ItemCard } from './ItemCard';
import type { ListState } from './listState';
import { StickySections, type SectionParts } from './StickySections';
import { useSections, type ItemRow, type Section } from './useSections';

const USUAL_CARD_HEIGHT = 140;

const Entry = memo(function Entry({ item, open, pointedOut }: ItemRow) {
  return (
    <View ref={useInspection().anchors.at(item.id)} collapsable={false} style={styles.entry}>
      {open ? <ItemCard item={item} pointedOut={pointedOut} /> : <FoldedItem item={item} />}
    </View>
  );
});

const GroupBody = memo(function GroupBody({ section }: { section: Section }) {
  return (
    <View ref={useInspection().anchors.at(groupAnchor(section.name))} collapsable={false}>
      {section.rows.map((row) => (
        <Entry key={row.item.id} {...row} />
      ))}
    </View>
  );
});

const parts: SectionParts<Section> = {
  Heading: GroupHeading,
  Body: GroupBody,
  guessHeight: ({ rows }) =>
    rows.reduce((height, { open }) => height + (open ? USUAL_CARD_HEIGHT : TOUCH_TARGET), HEADING_HEIGHT),
};

interface Props {
  items: VhcItem[];
  state: ListState;
  before: ReactNode;
  after: ReactNode;
}

export function ItemList({ items, state, before, after }: Props) {
  const { scrollProps } = useInspection().anchors;
  return (
    <StickySections {...scrollProps} sections={useSections(items, state)} {...{ parts, before, after }} />
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: space.gutter, paddingTop: 2, paddingBottom: 6 },
});
