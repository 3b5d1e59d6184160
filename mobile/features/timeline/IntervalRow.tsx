import type { WorkedInterval } from '@workshop/core/api/clock';
import { formatLength } from '@workshop/core/clock/countdown';
import { View } from 'react-native';
import { Badge, IconButton, Row, Stack, Text } from '../../components';
import { radius, space, themedStyles } from '../../styles';
import { useEachMinute } from '../../contexts/useTick';
import { useTimeWords } from '../clock/useTimeWords';
import { FLAG_WORDS, STOP_WORDS } from '@workshop/core/clock/words';
import { dotted } from '@workshop/core/jobs/words';

export function IntervalFlags({ interval: { flags, corrected } }: { interval: WorkedInterval }) {
  if (flags.length === 0 && !corrected) return null;
  return (
    <Row wrap gap="xs">
      {flags.map((flag) => (
        <Badge key={flag} label={FLAG_WORDS[flag]} tone="recommended" icon="flag" />
      ))}
      {corrected && <Badge label="Set by a controller" icon="create-outline" />}
    </Row>
  );
}

interface Props {
  interval: WorkedInterval;
  /** When the gap after it ended. */
  resumedAt: string | undefined;
  showsName: boolean;
  lineName?: string;
  onCorrect?: () => void;
}

/** A stretch of work on a solid rail, and the pause after it on a thin one. */
export function IntervalRow({ interval, resumedAt, showsName, lineName, onCorrect }: Props) {
  const styles = useStyles();
  const words = useTimeWords();
  const { startedAt, endedAt, stop, techName } = interval;
  const length = useEachMinute((now) =>
    formatLength(Math.max(0, (endedAt ? Date.parse(endedAt) : now) - Date.parse(startedAt))),
  );
  const gap = endedAt && resumedAt ? Date.parse(resumedAt) - Date.parse(endedAt) : 0;
  return (
    <View role="listitem">
      <Row gap="md">
        <View style={styles.worked} />
        <Stack gap="xs" grow style={styles.words}>
          <Row spread wrap>
            <Text variant="strong" tabular>
              {words.span(interval)}
            </Text>
            <Text variant="label" tone={endedAt ? 'text' : 'action'} tabular>
              {length}
            </Text>
          </Row>
          {(showsName || lineName) && (
            <Text variant="small" tone="quiet">
              {dotted(showsName && techName, lineName)}
            </Text>
          )}
          <IntervalFlags interval={interval} />
        </Stack>
        {onCorrect && (
          <IconButton
            disabled={!endedAt}
            icon="create-outline"
            tone="action"
            label={`Correct ${words.span(interval)}`}
            onPress={onCorrect}
          />
        )}
      </Row>
      {stop && (stop !== 'line' || gap > 0) && (
        <Row gap="md">
          <View style={styles.paused} />
          <Text variant="small" tone="quiet" grow style={styles.words}>
            {dotted(STOP_WORDS[stop], gap > 0 && formatLength(gap))}
          </Text>
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  worked: { width: 6, alignSelf: 'stretch', borderRadius: radius.pill, backgroundColor: colours.action },
  paused: { width: 2, margin: 2, alignSelf: 'stretch', backgroundColor: colours.line },
  words: { paddingVertical: space.sm },
}));
