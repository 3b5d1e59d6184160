import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { space, themedStyles, TOUCH_TARGET } from '../styles';
import { Touchable } from './Touchable';
import { useColumn } from './Screen';
import { Text, TEXT_GROWTH } from './Text';

interface Props<Key> {
  /** `dot` marks a tab that has something new. */
  tabs: readonly { key: Key; label: string; dot?: boolean }[];
  current: Key;
  onSelect: (key: Key) => void;
}

/** On a small phone, or with large text, the tabs do not all fit. */
function showEnd(strip: ScrollView | null, far: boolean) {
  if (far) strip?.scrollToEnd();
  else strip?.scrollTo({ x: 0 });
}

export function TabStrip<Key extends string>({ tabs, current, onSelect }: Props<Key>) {
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  const nearEnd = tabs.findIndex(({ key }) => key === current) >= tabs.length / 2;
  useEffect(() => showEnd(strip.current, nearEnd), [nearEnd]);
  return (
    <View style={styles.strip}>
      <ScrollView
        ref={strip}
        horizontal
        onContentSizeChange={() => showEnd(strip.current, nearEnd)}
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={useColumn()}
        contentContainerStyle={styles.row}
      >
        {tabs.map(({ key, label, dot }) => (
          <Touchable
            key={key}
            role="tab"
            aria-label={dot ? `${label}, new` : label}
            aria-selected={key === current}
            onPress={() => onSelect(key)}
            style={[styles.tab, key === current && styles.current]}
          >
            <Text
              variant={key === current ? 'label' : 'small'}
              tone={key === current ? 'action' : 'quiet'}
              maxFontSizeMultiplier={TEXT_GROWTH.bar}
            >
              {label}
            </Text>
            {dot && <View style={styles.dot} />}
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  strip: { borderBottomWidth: 1, borderColor: colours.line, backgroundColor: colours.page },
  row: { flexGrow: 1, paddingHorizontal: space.xs },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingTop: 3,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  current: { borderColor: colours.action },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colours.urgent },
}));
