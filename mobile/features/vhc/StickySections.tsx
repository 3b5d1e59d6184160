import type { ComponentType, ReactNode, Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useColumn } from '../../components';

export interface SectionParts<Section> {
  Heading: ComponentType<{ section: Section }>;
  Body: ComponentType<{ section: Section }>;
  /** Roughly how tall a section is, for placing those that have not been drawn. */
  guessHeight(section: Section): number;
}

export interface StickySectionsProps<Section> extends Pick<ScrollViewProps, 'onScroll'> {
  ref: Ref<ScrollView>;
  /** The first thing in the column, from which positions are measured. */
  topRef: Ref<View>;
  sections: Section[];
  /** A constant. Only a section whose object has changed renders again. */
  parts: SectionParts<Section>;
  before: ReactNode;
  after: ReactNode;
}

/** A scrolling column in which each heading stays at the top until the next one pushes it out. */
export function StickySections<Section extends { name: string }>({
  topRef,
  sections,
  parts: { Heading, Body },
  before,
  after,
  ...scroll
}: StickySectionsProps<Section>) {
  return (
    <ScrollView
      {...scroll}
      scrollEventThrottle={50}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useColumn()}
      stickyHeaderIndices={sections.map((_, index) => 1 + 2 * index)}
    >
      <View ref={topRef} collapsable={false}>
        {before}
      </View>
      {sections.flatMap((section) => [
        <Heading key={`heading ${section.name}`} section={section} />,
        <Body key={`body ${section.name}`} section={section} />,
      ])}
      {after}
    </ScrollView>
  );
}
