import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space, themedStyles } from '../styles';
import { IconButton } from './Button';
import { useColumn } from './Screen';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  caption?: string;
  right?: ReactNode;
}

/** The top of a screen on the bottom bar: a caption over a large title. */
export function Header({ title, caption, right }: HeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={[styles.row, useColumn()]}>
        <View style={styles.titles}>
          {caption ? (
            <Text variant="small" tone="quiet" numberOfLines={1}>
              {caption}
            </Text>
          ) : null}
          <Text role="heading" aria-level={1} variant="title">
            {title}
          </Text>
        </View>
        {right}
      </View>
    </View>
  );
}

interface BackHeaderProps {
  /** Words, or an element such as a number plate. */
  title: ReactNode;
  caption?: string;
  right?: ReactNode;
}

export function BackHeader({ title, caption, right }: BackHeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={[styles.row, styles.backRow, useColumn()]}>
        <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} style={styles.back} />
        <View style={styles.titles}>
          {typeof title === 'string' ? (
            <Text role="heading" aria-level={1} variant="heading" numberOfLines={2}>
              {title}
            </Text>
          ) : (
            <View role="heading" aria-level={1}>
              {title}
            </View>
          )}
          {caption ? (
            <Text variant="small" tone="quiet" numberOfLines={1}>
              {caption}
            </Text>
          ) : null}
        </View>
        {right}
      </View>
    </View>
  );
}

interface SectionProps {
  title: string;
  right?: ReactNode;
  /** Small capitals, for groups inside a list. */
  minor?: boolean;
}

export function SectionHeading({ title, right, minor }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text
        role="heading"
        aria-level={2}
        variant={minor ? 'tag' : 'heading'}
        tone={minor ? 'quiet' : 'text'}
        style={[styles.sectionTitle, minor && styles.minor]}
      >
        {title}
      </Text>
      {right}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  header: { borderBottomWidth: 1, borderColor: colours.line, backgroundColor: colours.page },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.lg,
  },
  backRow: { minHeight: 72, paddingLeft: space.xs, paddingVertical: 10 },
  back: { marginRight: -space.sm },
  titles: { flex: 1, gap: 2 },
  section: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingTop: space.xs,
  },
  sectionTitle: { flexGrow: 1, flexShrink: 1 },
  minor: { textTransform: 'uppercase', letterSpacing: 0.3 },
}));
