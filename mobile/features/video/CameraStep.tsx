import { useState } from 'react';
import { BackHeader, Button, EmptyState, PermissionCard, Screen } from '../../components';
import { useServerData } from '../../contexts/serverData';
import type { CameraStatus } from '../../services/video/camera-types';
import { Viewfinder } from './Viewfinder';

/** The camera, or the reason why there can be no recording. */
export function CameraStep({ onRecorded }: { onRecorded(uri: string): Promise<void> }) {
  const [status, setStatus] = useState<CameraStatus>('starting');
  const support = useServerData('getVideoSupport', {});
  const unavailable = support.data?.unavailable;
  if (!unavailable && status !== 'denied' && status !== 'missing') {
    return <Viewfinder status={status} onStatus={setStatus} onRecorded={onRecorded} />;
  }

  const tryAgain = () => (unavailable ? support.refetch() : setStatus('starting'));
  return (
    <Screen
      width="form"
      header={<BackHeader title="Record video" />}
      footer={<Button variant="plain" icon="refresh" label="Try again" onPress={tryAgain} />}
    >
      {status === 'denied' && !unavailable ? (
        <PermissionCard
          icon="videocam-off-outline"
          title="Camera access is off"
          sentence="A video needs the camera. The health check can still be sent without one."
        />
      ) : (
        <EmptyState
          icon="videocam-off-outline"
          title={unavailable ? 'Video cannot be used yet' : 'The camera did not start'}
          message={
            unavailable ?? 'Check that this device has a camera, and close any other app that is using it.'
          }
        />
      )}
    </Screen>
  );
}
