import { BackHeader, Button, LoadingState, Screen, Text } from '../components';
import { CameraStep } from '../features/video/CameraStep';
import { PreviewStep } from '../features/video/PreviewStep';
import { useRecording } from '../features/video/useRecording';
import { VideoCard } from '../features/video/VideoCard';
import type { ScreenProps } from './navigation/routes';

export function VideoRecorderScreen({ route, navigation }: ScreenProps<'VideoRecorder'>) {
  const { jobId } = route.params;
  const { step, keep, retake, submit } = useRecording(jobId);
  switch (step.name) {
    case 'opening':
      return <LoadingState />;
    case 'camera':
      return <CameraStep onRecorded={keep} />;
    case 'preview':
      return <PreviewStep jobId={jobId} uri={step.uri} onDiscard={retake} onSubmit={submit} />;
    case 'submitted':
      return (
        <Screen
          width="form"
          header={<BackHeader title="Video submitted" />}
          footer={
            <Button
              label="Back to the health check"
              onPress={() => navigation.popTo('JobDetail', { jobId, tab: 'vhc' })}
            />
          }
        >
          <VideoCard jobId={jobId} />
          <Text tone="quiet">
            There is no need to wait here. The VHC tab shows how the video is getting on.
          </Text>
        </Screen>
      );
  }
}
