import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { useColumn } from '../../components';
import type { SectionParts, StickySectionsProps } from './StickySections';

const sticky = { position: 'sticky', top: 0, zIndex: 1 } as const;

/**
 * In a browser `stickyHeaderIndices` piles the headings on one another, so each sticks within its own section.
 * Sections off the screen are not laid out or painted, which keeps a tap's cost the same on a long list.
 */
function Block<Section>({ section, parts }: { section: Section; parts: SectionParts<Section> }) {
  return (
    <div
      style={{ contentVisibility: 'auto', containIntrinsicHeight: `auto ${parts.guessHeight(section)}px` }}
    >
      <div style={sticky}>
        <parts.Heading section={section} />
      </div>
      <parts.Body section={section} />
    </div>
  );
}

const KeptBlock = memo(Block) as typeof Block;

export function StickySections<Section extends { name: string }>({
  topRef,
  sections,
  parts,
  before,
  after,
  ...scroll
}: StickySectionsProps<Section>) {
  return (
    <ScrollView {...scroll} scrollEventThrottle={50} contentContainerStyle={useColumn()}>
      <View ref={topRef}>{before}</View>
      <div>
        {sections.map((section) => (
          <KeptBlock key={section.name} section={section} parts={parts} />
        ))}
      </div>
      {after}
    </ScrollView>
  );
}
