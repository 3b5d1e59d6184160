import { useNavigation } from '@react-navigation/native';
import { vehicleLabel } from '@workshop/core/vehicles/label';
import { useShallow } from 'zustand/react/shallow';
import { toast } from '../../components';
import { useProfile, useServerData } from '../../contexts/serverData';
import { useOnChange } from '../../contexts/useOnChange';
import { useJobs } from '../clock/useJobs';
import { newsForController, newsForTechnician, type News } from './news';

/** Compares each snapshot with the one before it, and toasts any news with a way to the health check. */
function useNews<Value>(
  value: Value | undefined,
  compare: (before: Value, after: Value) => (Partial<News> & { jobId: string }) | undefined,
) {
  const navigation = useNavigation();
  const controller = useProfile().user.role === 'controller';
  useOnChange(value, (before, after) => {
    const news = compare(before, after);
    if (!news?.message) return;
    const { jobId } = news;
    const open = () =>
      controller
        ? navigation.navigate('Quote', { jobId })
        : navigation.navigate('JobDetail', { jobId, tab: 'vhc' });
    toast(news.message, { tone: news.tone ?? 'recommended', action: { label: 'Open', onPress: open } });
  });
}

function JobWatcher({ jobId }: { jobId: string }) {
  const vehicle = useJobs((jobs) => jobs.find(({ id }) => id === jobId)?.vehicle);
  useNews(useServerData('getVhc', { params: { id: jobId } }).data, (before, after) => ({
    ...(vehicle && newsForTechnician(before, after, vehicleLabel(vehicle))),
    jobId,
  }));
  return null;
}

/** Tells a technician when a check is sent back, reviewed or priced, whichever screen they are on. */
export function ReviewNewsWatcher() {
  const ids = useJobs(useShallow((jobs) => jobs.map(({ id }) => id)));
  return ids.map((id) => <JobWatcher key={id} jobId={id} />);
}

/** A car waits on the ramp for the controller, so they hear of it on any screen. */
export function ReviewQueueWatcher() {
  useNews(useServerData('listReviewQueue', {}).data, newsForController);
  return null;
}
