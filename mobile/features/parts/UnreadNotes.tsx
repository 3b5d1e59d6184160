import { useNavigation } from '@react-navigation/native';
import type { Job } from '@workshop/core/api/jobs';
import { useEffect, useRef } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Badge, Row, toast } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { useJobs } from '../clock/useJobs';
import { isUnreadBy, useNotes } from './useNotes';

export function useUnreadNotes(jobId: string) {
  const { role } = useProfile().user;
  return useNotes(jobId).data?.filter((note) => isUnreadBy(role, note)) ?? [];
}

export function UnreadNotesBadge({ jobId }: { jobId: string }) {
  return useUnreadNotes(jobId).length > 0 ? (
    <Row>
      <Badge label="News from parts" tone="action" icon="chatbubble" />
    </Row>
  ) : null;
}

function JobWatcher({ job }: { job: Job }) {
  const navigation = useNavigation();
  const latest = useUnreadNotes(job.id).findLast(({ fromParts }) => fromParts);
  const told = useRef<string>(undefined);
  useEffect(() => {
    if (!latest || told.current === latest.id) return;
    told.current = latest.id;
    const onPress = () => navigation.navigate('JobDetail', { jobId: job.id, tab: 'parts' });
    toast(`Parts, job ${job.plannerRef}: ${latest.text}`, { action: { label: 'Open', onPress } });
  }, [latest, job, navigation]);
  return null;
}

/** Tells a technician who is paused for parts as soon as the parts team answers. */
export function PartsNewsWatcher() {
  const waiting = useJobs(
    useShallow((jobs) => jobs.filter(({ pauseReason }) => pauseReason === 'awaiting_parts')),
  );
  return waiting.map((job) => <JobWatcher key={job.id} job={job} />);
}
