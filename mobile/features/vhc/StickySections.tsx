import type { ReactElement, ReactNode, Ref } from 'react';
import { Platform, ScrollView, View, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useColumn } from '../../components';

interface Props extends Pick<ScrollViewProps, 'onScroll'> {
  ref: Ref<ScrollView>;
  topRef: Ref<View>;
  before: ReactNode;
  sections: { key: string; heading: ReactElement; body: ReactElement }[];
  after: ReactNode;
}

// React Native's types leave out the value, which only browsers take.
const webSticky = { position: 'sticky', top: 0, zIndex: 1 } as unknown as ViewStyle;

/** A scrolling column in which each heading stays at the top until the next one pushes it out. */
export function StickySections({ topRef, before, sections, after, ...scroll }: Props) {
  // On the web `stickyHeaderIndices` piles the headings on one another, so there each sticks within its own section.
  const onWeb = Platform.OS === 'web';
  const children = sections.flatMap(({ key, heading, body }) =>
    onWeb ? (
      <View key={key}>
        <View style={webSticky}>{heading}</View>
        {body}
      </View>
    ) : (
      [<View key={`heading ${key}`}>{heading}</View>, <View key={`body ${key}`}>{body}</View>]
    ),
  );
  return (
    <ScrollView
      {...scroll}
      scrollEventThrottle={50}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useColumn()}
      stickyHeaderIndices={onWeb ? undefined : sections.map((_, index) => 1 + 2 * index)}
    >
      <View ref={topRef} collapsable={false}>
        {before}
      </View>
      {children}
      <View>{after}</View>
    </ScrollView>
  );
}
