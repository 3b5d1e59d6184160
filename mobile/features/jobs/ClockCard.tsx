import type { Job } from '@workshop/core/api/jobs';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, IconButton, Row, Text } from '../../components';
import { space } from '../../styles';
import { JobFlags } from '../clock/JobBadges';
import { CountdownRing } from '../clock/Timers';
import { TimelineSheet } from '../timeline/Timeline';

interface Props {
  job: Job;
  /** Given on a phone, where the card shares the screen with a tab and its timeline opens in a sheet. */
  onShrink?: () => void;
  /** What the viewer can do to the clock. */
  children?: ReactNode;
}

export function ClockCard({ job, onShrink, children }: Props) {
  const [showsTimeline, setShowsTimeline] = useState(false);
  return (
    <Card aria-label="Clock">
      <Text variant="strong">{job.description}</Text>
      <JobFlags job={job} withStatus />
      <View>
        <CountdownRing job={job} />
        {onShrink && (
          <Row spread style={styles.corners}>
            <IconButton icon="list" tone="quiet" label="Timeline" onPress={() => setShowsTimeline(true)} />
            <IconButton icon="chevron-up" tone="quiet" label="Shrink the clock" onPress={onShrink} />
          </Row>
        )}
      </View>
      {children}
      {showsTimeline && <TimelineSheet job={job} onClose={() => setShowsTimeline(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  corners: { position: 'absolute', top: 0, left: -space.sm, right: -space.sm, pointerEvents: 'box-none' },
});
