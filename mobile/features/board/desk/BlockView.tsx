import type { Span } from '@workshop/core/clock/corrections';
import { PAUSE_WORDS } from '@workshop/core/clock/words';
import { readyWords, standingIn } from '@workshop/core/jobs/due-time';
import { workSummary } from '@workshop/core/jobs/lines';
import { readyAt, type DayPlan } from '@workshop/core/jobs/queue';
import { dotted } from '@workshop/core/jobs/words';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Text, Touchable, type IconName } from '../../../components';
import { PAUSE_ICONS } from '../../clock/StatusBadge';
import { useTimeWords } from '../../clock/useTimeWords';
import { BLOCK_INKS } from '../../day/blockLook';
import { useBlockStyles } from '../../day/useBlockStyles';
import { useCalendar } from '../../due-time/ReadyBadge';
import { useCustomerNews } from '../../report/useCustomerNews';
import { lengthOf, READABLE_SHARE, type BoardBlock } from './blocks';
import { across } from './columns';
import { Movable } from './Movable';
import type { Carrier } from './useCarry';

interface Props {
  block: BoardBlock;
  axis: Span;
  plan: DayPlan;
  techId: string;
  carrier: Carrier;
}

interface Note {
  label: string;
  short?: string;
  icon?: IconName;
}

/** About how many letters fit across the shortest readable block, on the narrowest board. */
const READABLE_LETTERS = 5.5;

const placeOf = ({ block, axis }: Props) => [
  styles.place,
  { left: across(axis, block.startedAt - axis.startedAt), width: across(axis, lengthOf(block)) },
];

/** As much as there is room for: the registration, and then the most pressing thing to know. */
function Face({ block, axis, note }: Pick<Props, 'block' | 'axis'> & { note?: Note }) {
  const looks = useBlockStyles();
  const room = lengthOf(block) / lengthOf(axis) / READABLE_SHARE;
  const tone = BLOCK_INKS[block.look];
  const words = { tone, allowFontScaling: false, selectable: false, style: styles.words };
  const noted = note && room >= 1.6;
  // A word that is wider than its block would break in the middle.
  const wraps = !noted && block.label.split(' ').every(({ length }) => length <= room * READABLE_LETTERS);
  return (
    <View style={[styles.face, looks[block.look], room > 0.9 && styles.padded]}>
      {room > 0.9 && (
        <Text {...words} variant="tag" numberOfLines={wraps ? 2 : 1}>
          {block.label}
        </Text>
      )}
      {noted && (
        <Row gap="xs">
          {note.icon && <Icon name={note.icon} size={11} tone={tone} />}
          <Text {...words} variant="caption" numberOfLines={1} grow>
            {note.short ?? note.label}
          </Text>
        </Row>
      )}
      {!noted && note?.icon && (
        <View style={styles.mark}>
          <Icon name={note.icon} size={10} tone={tone} />
        </View>
      )}
    </View>
  );
}

function ToDo({ job, ...props }: Props & { job: NonNullable<BoardBlock['toDo']> }) {
  const { block, axis, plan, techId, carrier } = props;
  const calendar = useCalendar();
  const news = useCustomerNews(job.id);
  const wait = job.pauseReason === 'awaiting_authority' && news?.endsPause ? null : job.pauseReason;
  const standing = standingIn(plan, job, calendar);
  const possible: (Note | false | null | undefined)[] = [
    standing === 'late' && { label: 'Late', icon: 'alert-circle' },
    standing === 'close' && { label: 'Nearly late', icon: 'hourglass' },
    wait && { label: PAUSE_WORDS[wait], icon: PAUSE_ICONS[wait] },
    news?.look,
    job.customerWaiting && { label: 'Customer waiting', short: 'Waiting', icon: 'person' },
  ];
  const notes = possible.flatMap((note) => note || []);
  const label = dotted(
    block.label,
    `Job ${job.plannerRef}`,
    workSummary(job),
    ...notes.map((note) => note.label),
    readyWords(job, readyAt(job.id, plan), calendar),
  );
  return (
    <Movable
      job={job}
      from={techId}
      carrier={carrier}
      label={label}
      place={placeOf(props)}
      style={styles.fill}
    >
      <Face block={block} axis={axis} note={notes[0]} />
    </Movable>
  );
}

function Clocked(props: Props) {
  const { block, axis, carrier } = props;
  const { jobId } = block;
  const words = useTimeWords();
  const label = `${block.label}, ${words.time(block.startedAt)} to ${words.time(block.endedAt)}`;
  const face = <Face block={block} axis={axis} />;
  return jobId ? (
    <Touchable aria-label={label} onPress={() => carrier.open(jobId)} style={placeOf(props)}>
      {face}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={placeOf(props)}>
      {face}
    </View>
  );
}

export const BlockView = (props: Props) =>
  props.block.toDo ? <ToDo {...props} job={props.block.toDo} /> : <Clocked {...props} />;

const styles = StyleSheet.create({
  place: { position: 'absolute', top: 0, bottom: 0 },
  fill: { flex: 1 },
  face: {
    flex: 1,
    marginVertical: 4,
    marginRight: 1,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 6,
    overflow: 'hidden',
  },
  padded: { paddingLeft: 4 },
  words: { fontSize: 11, lineHeight: 14 },
  mark: { position: 'absolute', right: 1, bottom: 1 },
});
