import type { Job } from '@workshop/core/api/jobs';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Row, Stack, Text, Touchable, type IconName } from '../../components';
import { space, TOUCH_TARGET } from '../../styles';
import { JobFlags } from '../job-flags/JobFlags';
import { StatusBadge } from '../clock/StatusBadge';
import { CountdownRing, FULL_RING, TimeWorked } from '../clock/Timers';
import { TimelineSheet } from '../timeline/Timeline';
import { hasSeveralLines, useOwnLineWords } from '../job-lines/JobLines';
import { PayTypeBadge } from '../job-lines/LineRow';

function CornerButton({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <Touchable onPress={onPress} style={styles.corner}>
      <Icon name={icon} size={22} tone="quiet" />
      <Text variant="caption" tone="quiet" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

function TimelineButton({ job }: { job: Job }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <CornerButton icon="list" label="Timeline" onPress={() => setOpen(true)} />
      {open && <TimelineSheet job={job} onClose={() => setOpen(false)} />}
    </>
  );
}

const ShrinkButton = ({ onPress }: { onPress: () => void }) => (
  <CornerButton icon="chevron-up" label="Shrink" onPress={onPress} />
);

const MoreTimeButton = ({ onPress }: { onPress: () => void }) => (
  <CornerButton icon="timer-outline" label="More time" onPress={onPress} />
);

/** A planner's longer descriptions would push the clock off the screen, so they open on a tap. */
const LONG_DESCRIPTION = 70;

function Description({ text }: { text: string }) {
  const [open, setOpen] = useState(false);
  if (text.length <= LONG_DESCRIPTION)
    return (
      <Text variant="label" grow style={styles.description}>
        {text}
      </Text>
    );
  return (
    <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.longDescription}>
      <Text variant="label" numberOfLines={open ? undefined : 2} style={styles.description}>
        {text}
      </Text>
      <Text variant="tag" tone="action">
        {open ? 'Show less' : 'Show all'}
      </Text>
    </Touchable>
  );
}

interface Props {
  job: Job;
  /** Given on a phone, where the card shares the screen with a tab and its timeline opens in a sheet. */
  onShrink?: () => void;
  onAskMoreTime?: () => void;
  /** What the viewer can do to the clock. */
  children?: ReactNode;
}

function FullFace({ job, onShrink, onAskMoreTime }: Props) {
  return (
    <>
      <Row align="flex-start">
        <Description text={job.description} />
        {job.lines.map(({ id, payType }) => (
          <PayTypeBadge key={id} payType={payType} />
        ))}
        <StatusBadge job={job} />
      </Row>
      <JobFlags job={job} />
      <View style={styles.dial}>
        <Stack gap="sm">
          <CountdownRing job={job} />
          <TimeWorked job={job} centred />
        </Stack>
        {onShrink && (
          <Row spread style={styles.corners}>
            <TimelineButton job={job} />
            <ShrinkButton onPress={onShrink} />
          </Row>
        )}
        {onAskMoreTime && (
          <View style={styles.lowCorner}>
            <MoreTimeButton onPress={onAskMoreTime} />
          </View>
        )}
      </View>
    </>
  );
}

/** Leaves room for the job's lines beneath, which say what the work is. */
function CompactFace({ job, onShrink, onAskMoreTime }: Props) {
  const onLine = useOwnLineWords(job);
  return (
    <>
      <Row gap="md">
        <CountdownRing job={job} small />
        <Stack grow gap="xs">
          {onLine ? (
            <Text variant="label" tone="action" numberOfLines={2}>
              {onLine}
            </Text>
          ) : (
            <Row>
              <StatusBadge job={job} />
            </Row>
          )}
          <TimeWorked job={job} />
          <Row spread wrap gap="none" style={styles.besideRing}>
            {onShrink && <TimelineButton job={job} />}
            {onAskMoreTime && <MoreTimeButton onPress={onAskMoreTime} />}
            {onShrink && <ShrinkButton onPress={onShrink} />}
          </Row>
        </Stack>
      </Row>
      <JobFlags job={job} />
    </>
  );
}

export function ClockCard({ children, ...face }: Props) {
  return (
    <Card aria-label="Clock">
      {hasSeveralLines(face.job) ? <CompactFace {...face} /> : <FullFace {...face} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  description: { paddingTop: 2 },
  longDescription: { flex: 1, gap: 2 },
  dial: { marginTop: space.xs },
  corner: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  lowCorner: { position: 'absolute', top: FULL_RING - TOUCH_TARGET, left: -space.sm },
  besideRing: { marginRight: -space.md },
  corners: { position: 'absolute', top: 0, left: -space.xs, right: -space.xs, pointerEvents: 'box-none' },
});
