import type { Job, JobLine } from '@workshop/core/api/jobs';
import { formatLength } from '@workshop/core/clock/countdown';
import { clocksOnLine, lineWorkedAt } from '@workshop/core/clock/line-time';
import { payTypeNames, technicianName } from '@workshop/core/jobs/lines';
import { dotted } from '@workshop/core/jobs/words';
import { needsWriteUp } from '@workshop/core/jobs/write-up';
import { MINUTE } from '@workshop/core/time/calendar';
import { View } from 'react-native';
import { Badge, Icon, IconButton, Row, Stack, Text, Touchable } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { useEachMinute } from '../../contexts/useTick';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../styles';
import { nameOf, type ShownLine } from './useLines';

export const PayTypeBadge = ({ payType }: Pick<JobLine, 'payType'>) =>
  payType === 'customer' ? null : <Badge label={payTypeNames[payType]} tone="action" />;

function timeWords(worked: number, minutes: number) {
  const allowed = minutes > 0 && formatLength(minutes * MINUTE);
  if (worked < MINUTE) return allowed;
  return `${formatLength(worked)} ${allowed ? `of ${allowed}` : 'worked'}`;
}

interface Props {
  job: Job;
  line: ShownLine;
  /** The viewer's own clock is on it. */
  running: boolean;
  onWork?: () => void;
  onMark?: (done: boolean) => void;
  onWriteUp?: () => void;
}

function Detail({ job, line, running, onMark }: Props) {
  const { user } = useProfile();
  const { id, planned, minutes, note, done } = line;
  const time = useEachMinute((now) => timeWords(lineWorkedAt(job, line, now), minutes));
  const others = clocksOnLine(job, id).flatMap(({ techId }) =>
    techId === user.id ? [] : technicianName(job, techId),
  );
  return (
    <Row wrap gap="xs">
      <Text variant="small" tone={running ? 'text' : 'quiet'} tabular>
        {dotted(time || (planned && 'No time yet'), note && !others.includes(note) && note)}
      </Text>
      {others.map((name) => (
        <Badge key={name} label={name} tone="action" icon="play" />
      ))}
      {planned && <PayTypeBadge payType={planned.payType} />}
      {planned && needsWriteUp(planned) && <Badge label="Write-up needed" tone="recommended" />}
      {done && !onMark && <Badge label="Done" tone="ok" icon="checkmark-circle" />}
    </Row>
  );
}

export function LineRow(props: Props) {
  const styles = useStyles();
  const { line, running, onWork, onMark, onWriteUp } = props;
  const { planned, description, done } = line;
  const content = (
    <>
      <View style={styles.code}>
        <Text variant="label" tone={running ? 'action' : 'quiet'}>
          {planned?.code ?? '+'}
        </Text>
        {running && <Icon name="play" size={14} tone="action" />}
      </View>
      <Stack grow gap="none">
        <Text variant="label">{description}</Text>
        <Detail {...props} />
      </Stack>
    </>
  );
  return (
    <View role="listitem" style={[styles.line, running && styles.running]}>
      {onWork && !running ? (
        <Touchable
          aria-label={`Work on ${dotted(planned && nameOf(line), description)}`}
          onPress={onWork}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <View
          role="group"
          aria-label={running ? 'Your clock is on this line' : undefined}
          style={styles.main}
        >
          {content}
        </View>
      )}
      {planned && onWriteUp && (
        <IconButton
          icon={planned.writeUp ? 'document-text' : 'document-text-outline'}
          tone={needsWriteUp(planned) ? 'recommended' : planned.writeUp ? 'action' : 'quiet'}
          label={`Write up ${nameOf(line)}`}
          onPress={onWriteUp}
        />
      )}
      {onMark && (
        <IconButton
          role="checkbox"
          aria-checked={done}
          icon={done ? 'checkbox' : 'square-outline'}
          tone={done ? 'ok' : 'quiet'}
          label={`Done: ${nameOf(line)}`}
          onPress={() => onMark(!done)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colours.card,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radius.control,
  },
  running: { backgroundColor: colours.actionTint, borderColor: colours.action },
  main: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: space.sm,
  },
  code: { minWidth: 14, maxWidth: '25%' },
}));
