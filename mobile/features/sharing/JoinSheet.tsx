import { useNavigation } from '@react-navigation/native';
import type { Job } from '@workshop/core/api/jobs';
import { techniciansOf } from '@workshop/core/clock/own-clock';
import { workSummary } from '@workshop/core/jobs/lines';
import { dotted, vehicleName } from '@workshop/core/jobs/words';
import { SECOND } from '@workshop/core/time/calendar';
import { useEffect, useState } from 'react';
import { FlatList } from 'react-native';
import { EmptyState, ListRow, Loaded, Plate, SearchField, Sheet, sheetListProps } from '../../components';
import { useProfile, useServerData } from '../../contexts/serverData';
import { useEnqueueAndTell } from '../../contexts/useEnqueueAndTell';
import { joinJob } from '../../services/clock/job-intents';
import { statusLook } from '../clock/StatusBadge';
import { useJobs } from '../clock/useJobs';

const namesOn = (job: Job) =>
  techniciansOf(job)
    .map(({ name }) => name)
    .join(' and ');

const squashed = (text: string) => text.toLowerCase().replaceAll(' ', '');

const matches = (job: Job, search: string) =>
  [job.plannerRef, job.vehicle.registration, vehicleName(job), namesOn(job)].some((text) =>
    squashed(text).includes(squashed(search)),
  );

/** Colleagues' jobs by name, an order that a fresh answer does not shuffle under the thumb. */
export function JoinSheet({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation();
  const { user } = useProfile();
  const enqueueAndTell = useEnqueueAndTell();
  const own = useJobs((jobs) => jobs);
  const [search, setSearch] = useState('');
  const fetched = useServerData('listColleagueJobs', {}, { pollEvery: 15 * SECOND });
  const { refetch } = fetched;
  useEffect(() => void refetch(), [refetch]);

  async function join(job: Job) {
    const words = {
      done: `Job ${job.plannerRef} is on your list`,
      waiting: `You can clock on to job ${job.plannerRef}. Your colleague sees it once the server answers.`,
    };
    if (!(await enqueueAndTell(joinJob(job, user), words))) return;
    onClose();
    navigation.navigate('JobDetail', { jobId: job.id });
  }

  return (
    <Sheet
      title="Help on a colleague’s job"
      caption="You share its sold hours by the time that you each work"
      scroll={false}
      onClose={onClose}
      header={<SearchField label="Name, job or registration" value={search} onChangeText={setSearch} />}
    >
      <Loaded query={fetched}>
        {(jobs) => (
          <FlatList
            {...sheetListProps}
            data={jobs
              .filter((job) => matches(job, search) && !own.some(({ id }) => id === job.id))
              .sort((a, b) => namesOn(a).localeCompare(namesOn(b)))}
            keyExtractor={({ id }) => id}
            renderItem={({ item: job }) => (
              <ListRow
                title={dotted(namesOn(job), `Job ${job.plannerRef}`)}
                detail={dotted(statusLook(job).label, vehicleName(job), workSummary(job))}
                right={<Plate vehicle={job.vehicle} />}
                onPress={() => join(job)}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="people-outline"
                title={search ? 'Nothing matches' : 'No job to help on'}
                message={
                  search ? 'Try fewer letters.' : 'Your colleagues have no other unfinished jobs today.'
                }
              />
            }
          />
        )}
      </Loaded>
    </Sheet>
  );
}
