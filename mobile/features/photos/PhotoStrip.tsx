import type { VhcItem } from '@workshop/core/api/vhc-records';
import { PHOTO_PIXELS } from '@workshop/core/media/limits';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { confirm, IconButton, Touchable } from '../../components';
import { pickPhotos } from '../../services/files/pickers';
import { space } from '../../styles';
import type { Attachment, Stage } from '../attachments/attachment';
import { Thumbnail } from '../attachments/Thumbnail';
import { useAttachmentEdits } from '../attachments/useAttachmentEdits';
import { useAttachments } from '../attachments/useAttachments';
import { PhotoSheet } from './PhotoSheet';

interface Props {
  item: Pick<VhcItem, 'id' | 'jobId' | 'label'>;
  editable?: boolean;
}

const stageWords: Partial<Record<Stage, string>> = {
  waiting: ', waiting to upload',
  rejected: ', not accepted',
};

/** A finding's photos, with those that are still on the phone. */
export function PhotoStrip({ item: { id, jobId, label }, editable }: Props) {
  const photos = useAttachments(jobId).attachments.filter(({ vhcItemId }) => vhcItemId === id);
  const edits = useAttachmentEdits(jobId);
  const [enlargedId, setEnlargedId] = useState<string>();
  const enlarged = photos.find((photo) => photo.id === enlargedId);

  const add = (source: 'camera' | 'library') =>
    edits.add(pickPhotos(source, PHOTO_PIXELS), { kind: 'photo', vhcItemId: id }, () => `${label}: photo`);

  async function remove(photo: Attachment) {
    const message = 'If it has been sent, it leaves the customer’s page too.';
    if (await confirm({ title: 'Remove this photo?', message, confirmLabel: 'Remove', danger: true })) {
      await edits.remove(photo, `${label}: remove a photo`);
    }
  }

  if (!editable && photos.length === 0) return null;
  return (
    <View style={styles.strip}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={`Photo ${index + 1} of ${label}${stageWords[photo.stage] ?? ''}`}
          onPress={() => setEnlargedId(photo.id)}
        >
          <Thumbnail attachment={photo} icon="image-outline" />
        </Touchable>
      ))}
      {editable && (
        <>
          <IconButton
            variant="plain"
            icon="images-outline"
            label={`Choose photos of ${label}`}
            onPress={() => add('library')}
          />
          <IconButton
            variant="plain"
            icon="camera-outline"
            label={`Take a photo of ${label}`}
            onPress={() => add('camera')}
          />
        </>
      )}
      {enlarged && (
        <PhotoSheet
          photo={enlarged}
          title={label}
          onClose={() => setEnlargedId(undefined)}
          onRemove={editable ? () => remove(enlarged) : undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: space.sm },
});
