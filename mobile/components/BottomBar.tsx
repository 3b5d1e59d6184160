import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { maxWidth, radius, space, themedStyles } from '../styles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Text } from './Text';
import { useKeyboardShown } from './useKeyboardShown';

interface Props<Key> {
  items: readonly { key: Key; label: string; icon: IconName; waiting?: number }[];
  current: Key;
  /** Stands upright, at the side of a wide window. */
  upright?: boolean;
  onSelect: (key: Key) => void;
}

export function BottomBar<Key extends string>({ items, current, upright, onSelect }: Props<Key>) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  // It would ride above the keyboard, in the room that the typing needs.
  if (useKeyboardShown() && !upright) return null;
  return (
    <View role="navigation" style={[styles.bar, upright && styles.side, { paddingBottom: bottom }]}>
      <View role="tablist" style={!upright && styles.row}>
        {items.map(({ key, label, icon, waiting }) => {
          const selected = key === current;
          const tone = selected ? 'action' : 'quiet';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={waiting ? `${label}, ${waiting} waiting` : label}
              aria-selected={selected}
              onPress={() => onSelect(key)}
              style={[styles.item, !upright && styles.across]}
            >
              <Icon name={icon} size={24} tone={tone} />
              <Text
                variant={selected ? 'tag' : 'caption'}
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </Text>
              {waiting ? (
                <View style={styles.count}>
                  <Text variant="tag" tone="onFill" tabular maxFontSizeMultiplier={1.2}>
                    {waiting}
                  </Text>
                </View>
              ) : null}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  bar: { borderTopWidth: 1, borderColor: colours.line, backgroundColor: colours.card },
  row: { flexDirection: 'row', width: '100%', maxWidth: maxWidth.page, alignSelf: 'center' },
  side: {
    width: 96,
    paddingTop: space.lg,
    borderTopWidth: 0,
    borderRightWidth: 1,
    backgroundColor: colours.raised,
  },
  across: { flex: 1 },
  item: {
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.sm,
  },
  count: {
    position: 'absolute',
    top: space.xs,
    left: '50%',
    marginLeft: space.xs,
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colours.urgent,
  },
}));
