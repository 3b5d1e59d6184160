import type { Span } from '@workshop/core/clock/corrections';
import { HOUR } from '@workshop/core/time/calendar';
import { View } from 'react-native';
import { Row, Text } from '../../../components';
import { space, themedStyles } from '../../../styles';
import { useTimeWords } from '../../clock/useTimeWords';
import type { Block } from '../../day/blockLook';
import { useBlockStyles } from '../../day/useBlockStyles';
import { lengthOf } from './blocks';
import { across, COLUMNS } from './columns';

const heading = { variant: 'tag', tone: 'quiet' } as const;
const BETWEEN_MARKS = 2 * HOUR;

export function Headings({ axis, isToday }: { axis: Span; isToday: boolean }) {
  const styles = useStyles();
  const words = useTimeWords();
  const marks = Array.from(
    { length: Math.ceil(lengthOf(axis) / BETWEEN_MARKS) },
    (_, n) => n * BETWEEN_MARKS,
  );
  return (
    <Row gap="none" style={styles.headings}>
      <Text {...heading} style={COLUMNS.name}>
        Technician
      </Text>
      <View style={COLUMNS.now}>{isToday && <Text {...heading}>Now</Text>}</View>
      <View aria-hidden style={COLUMNS.day}>
        {marks.map((after) => (
          <Text key={after} {...heading} tabular style={[styles.mark, { left: across(axis, after) }]}>
            {words.time(axis.startedAt + after)}
          </Text>
        ))}
      </View>
      <View style={COLUMNS.free}>
        <Text {...heading}>Free</Text>
      </View>
    </Row>
  );
}

export function NowLine({ axis, now }: { axis: Span; now: number }) {
  const styles = useStyles();
  return (
    <View style={styles.overDay}>
      <View testID="now-line" style={[styles.now, { left: across(axis, now - axis.startedAt) }]} />
    </View>
  );
}

const MEANINGS: [Block['look'], string][] = [
  ['worked', 'Worked'],
  ['running', 'Running'],
  ['overrun', 'Overrun'],
  ['toCome', 'To come'],
  ['close', 'Nearly late'],
  ['late', 'Will be late'],
  ['heldUp', 'Held up'],
  ['other', 'Other time'],
];

export function Legend() {
  const styles = useStyles();
  const looks = useBlockStyles();
  return (
    <Row wrap spread style={styles.legend}>
      <Row wrap gap="md">
        {MEANINGS.map(([look, meaning]) => (
          <Row key={look} gap="xs">
            <View style={[styles.swatch, looks[look]]} />
            <Text variant="caption" tone="quiet">
              {meaning}
            </Text>
          </Row>
        ))}
      </Row>
      <Text variant="caption" tone="quiet">
        To move a job, drag it, or use ↑ ↓ and Enter.
      </Text>
    </Row>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  headings: { paddingBottom: space.sm, borderBottomWidth: 1, borderColor: colours.line },
  mark: { position: 'absolute' },
  overDay: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: COLUMNS.name.width + COLUMNS.now.width,
    right: COLUMNS.free.width,
    pointerEvents: 'none',
  },
  now: { position: 'absolute', top: 0, bottom: 0, width: 2, marginLeft: -2, backgroundColor: colours.text },
  legend: { paddingTop: space.md },
  swatch: { width: 14, height: 14, borderWidth: 1, borderRadius: 4 },
}));
