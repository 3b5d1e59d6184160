import type { Job } from '@workshop/core/api/jobs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Row, Stack, Text } from '../../components';
import { space } from '../../styles';
import { JobFlags } from '../clock/JobBadges';
import { CountdownRing } from '../clock/Timers';

interface Props {
  job: Job;
  /** Icon buttons for the card's corner. */
  tools?: ReactNode;
  /** What the viewer can do to the clock. */
  children?: ReactNode;
}

export function ClockCard({ job, tools, children }: Props) {
  return (
    <Card aria-label="Clock">
      <Text variant="strong" numberOfLines={3}>
        {job.description}
      </Text>
      <JobFlags job={job} withStatus />
      <Stack>
        <CountdownRing job={job} />
        <Row spread style={styles.tools}>
          {tools}
        </Row>
      </Stack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  tools: { position: 'absolute', top: 0, left: -space.sm, right: -space.sm, pointerEvents: 'box-none' },
});
