import type { Job } from '@workshop/core/api/jobs';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Row, Text, Touchable, type IconName } from '../../components';
import { space, TOUCH_TARGET } from '../../styles';
import { JobFlags } from '../job-flags/JobFlags';
import { StatusBadge } from '../clock/StatusBadge';
import { CountdownRing } from '../clock/Timers';
import { TimelineSheet } from '../timeline/Timeline';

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

function Corners({ job, onShrink }: { job: Job; onShrink: () => void }) {
  const [showsTimeline, setShowsTimeline] = useState(false);
  return (
    <Row spread style={styles.corners}>
      <CornerButton icon="list" label="Timeline" onPress={() => setShowsTimeline(true)} />
      <CornerButton icon="chevron-up" label="Shrink" onPress={onShrink} />
      {showsTimeline && <TimelineSheet job={job} onClose={() => setShowsTimeline(false)} />}
    </Row>
  );
}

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
  /** What the viewer can do to the clock. */
  children?: ReactNode;
}

export function ClockCard({ job, onShrink, children }: Props) {
  return (
    <Card aria-label="Clock">
      <Row align="flex-start">
        <Description text={job.description} />
        <StatusBadge job={job} />
      </Row>
      <JobFlags job={job} />
      <View style={styles.dial}>
        <CountdownRing job={job} />
        {onShrink && <Corners job={job} onShrink={onShrink} />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  description: { paddingTop: 2 },
  longDescription: { flex: 1, gap: 2 },
  dial: { marginTop: space.xs },
  corner: { minWidth: 56, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  corners: { position: 'absolute', top: 0, left: -space.sm, right: -space.sm, pointerEvents: 'box-none' },
});
