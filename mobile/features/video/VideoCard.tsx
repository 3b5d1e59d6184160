import { StyleSheet } from 'react-native';
import { Card, confirm, IconButton, Row, Text } from '../../components';
import { space } from '../../styles';
import { useAttachmentEdits } from '../attachments/useAttachmentEdits';
import { ClipStatus } from './ClipStatus';
import { useJobVideo } from './useJobVideo';

/** The job's video and where it has got to. Draws nothing until there is one. */
export function VideoCard({ jobId, editable }: { jobId: string; editable?: boolean }) {
  const video = useJobVideo(jobId);
  const edits = useAttachmentEdits(jobId);
  if (video.stage === 'none') return null;

  const remove = async () => {
    const message = video.earlier
      ? 'The earlier video stays.'
      : 'If it has been sent, it leaves the customer’s page too.';
    if (await confirm({ title: 'Remove this video?', message, confirmLabel: 'Remove', danger: true })) {
      await edits.remove(video, 'Remove the video');
    }
  };

  return (
    <Card aria-label="Video">
      <Row>
        <Text variant="strong" grow>
          Video for the customer
        </Text>
        {editable && (
          <IconButton
            icon="trash-outline"
            label="Remove the video"
            tone="quiet"
            onPress={remove}
            style={styles.remove}
          />
        )}
      </Row>
      <ClipStatus clip={video} name="video" />
      {video.earlier && (
        <>
          <Text variant="small" tone="quiet">
            The earlier video stays until the new one is ready.
          </Text>
          <ClipStatus clip={video.earlier} name="earlier video" />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ remove: { margin: -space.md, marginBottom: -space.sm } });
