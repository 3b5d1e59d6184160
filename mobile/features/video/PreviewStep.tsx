import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { BackHeader, Button, confirm, Row, Screen } from '../../components';
import { VideoPlayer } from '../../services/video/VideoPlayer';
import { useJobVideo } from './useJobVideo';

interface Props {
  jobId: string;
  uri: string;
  onDiscard(): Promise<void>;
  onSubmit(): Promise<void>;
}

const confirmDiscard = () =>
  confirm({
    title: 'Discard this recording?',
    message: 'It has not been submitted.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep it',
    danger: true,
  });

export function PreviewStep({ jobId, uri, onDiscard, onSubmit }: Props) {
  const navigation = useNavigation();
  const replaces = useJobVideo(jobId).stage !== 'none';
  const submit = useMutation({ mutationFn: onSubmit, networkMode: 'always' });

  usePreventRemove(true, async ({ data }) => {
    if (!(await confirmDiscard())) return;
    navigation.dispatch(data.action);
    await onDiscard();
  });
  const retake = async () => (await confirmDiscard()) && onDiscard();

  return (
    <Screen
      scroll={false}
      header={
        <BackHeader
          title="Check your video"
          caption={replaces ? 'It will replace this job’s video' : undefined}
        />
      }
      footer={
        <Row>
          <Button
            grow
            variant="plain"
            icon="refresh"
            label="Retake"
            disabled={submit.isPending}
            onPress={retake}
          />
          <Button grow icon="checkmark" label="Submit" busy={submit.isPending} onPress={submit.mutate} />
        </Row>
      }
    >
      <VideoPlayer uri={uri} label="Your recording" />
    </Screen>
  );
}
