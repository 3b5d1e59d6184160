import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Button, EmptyState, Notice, Sheet } from '../../components';
import { space } from '../../styles';
import type { Attachment } from '../attachments/attachment';
import { UploadProgress } from '../attachments/UploadProgress';
import { useAttachmentUri } from '../attachments/useAttachments';

interface Props {
  photo: Attachment;
  title: string;
  onClose: () => void;
  onRemove?: () => void;
}

export function PhotoSheet({ photo, title, onClose, onRemove }: Props) {
  const uri = useAttachmentUri(photo, 'url');
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <Sheet
      title={title}
      scroll={false}
      onClose={onClose}
      footer={
        onRemove && (
          <Button
            label="Remove photo"
            icon="trash-outline"
            variant="plain"
            tone="urgent"
            onPress={onRemove}
          />
        )
      }
    >
      <View style={styles.body}>
        {photo.stage === 'waiting' && <UploadProgress id={photo.id} />}
        {photo.problem && <Notice tone="urgent" title="Not accepted" message={photo.problem} />}
        {uri && uri === failedUri ? (
          <EmptyState
            icon="cloud-offline-outline"
            title="This photo could not be loaded"
            message="Open it again when you have a connection."
          />
        ) : (
          uri && (
            <Image
              source={{ uri }}
              accessibilityLabel={`Photo of ${title}`}
              resizeMode="contain"
              onError={() => setFailedUri(uri)}
              style={styles.photo}
            />
          )
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.md },
  photo: { flex: 1 },
});
