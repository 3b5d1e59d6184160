import { formatClipLength } from '@workshop/core/media/limits';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Badge, Button, Notice, Row, Sheet, Stack, Text } from '../../components';
import { useCommand } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { VideoPlayer } from '../../services/video/VideoPlayer';
import { useTheme } from '../../styles';
import type { Attachment } from '../attachments/attachment';
import { Thumbnail } from '../attachments/Thumbnail';
import { UploadProgress } from '../attachments/UploadProgress';
import { useAttachmentUri } from '../attachments/useAttachments';

interface Props {
  clip: Attachment;
  /** What it is, in lower case: "video", "intro". */
  name: string;
}

/** Where a video has got to, with the means to play it or try it again. */
export function ClipStatus({ clip, name }: Props) {
  const { colours } = useTheme();
  switch (clip.stage) {
    case 'waiting':
      return <UploadProgress id={clip.id} />;
    case 'processing':
      return (
        <Row role="status">
          <ActivityIndicator aria-hidden color={colours.action} />
          <Text variant="label">Processing</Text>
        </Row>
      );
    case 'ready':
      return <Playback clip={clip} name={name} />;
    default:
      return <Failure clip={clip} name={name} />;
  }
}

function Failure({ clip: { id, action, problem = '' }, name }: Props) {
  const { outbox } = useSession();
  const reprocess = useCommand((call) => call('retryMedia', { params: { id } }));
  return (
    <Stack gap="sm">
      <Notice
        tone="urgent"
        title={`The ${name} ${action ? 'was not accepted' : 'could not be prepared'}`}
        message={problem}
      />
      <Button
        compact
        variant="plain"
        icon="refresh"
        label="Retry"
        busy={reprocess.isPending}
        onPress={() => (action ? outbox.retry(action.id) : reprocess.mutate())}
      />
    </Stack>
  );
}

function Playback({ clip, name }: Props) {
  const uri = useAttachmentUri(clip, 'url');
  const [playing, setPlaying] = useState(false);
  return (
    <Row gap="md" wrap>
      <Thumbnail attachment={clip} icon="videocam-outline" />
      <Row grow wrap>
        <Badge label="Ready" tone="ok" icon="checkmark-circle" />
        <Text variant="small" tone="quiet" tabular>
          {formatClipLength(clip.media?.durationSeconds ?? 0)}
        </Text>
      </Row>
      <Button
        compact
        variant="plain"
        icon="play"
        label="Play"
        aria-label={`Play the ${name}`}
        onPress={() => setPlaying(true)}
      />
      {playing && uri && (
        <Sheet title={`Preview the ${name}`} scroll={false} onClose={() => setPlaying(false)}>
          <View style={styles.player}>
            <VideoPlayer uri={uri} label={`The ${name}`} />
          </View>
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ player: { flex: 1 } });
