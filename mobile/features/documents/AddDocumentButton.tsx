import { fileMoment } from '@workshop/core/report/words';
import { Button } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { pickDocuments, pickPhotos } from '../../services/files/pickers';
import { useAttachmentEdits } from '../attachments/useAttachmentEdits';

/** Enough to read the small print of an A4 page. */
const PAGE_PIXELS = 2400;

/** The camera's own name for a photo is a long run of letters and digits, so it is named for when it was taken. */
async function photographPage(timeZone: string) {
  const photos = await pickPhotos('camera', PAGE_PIXELS);
  const name = `Photo ${fileMoment(Date.now(), timeZone)}.jpg`;
  return photos.map((photo) => (photo instanceof Error ? photo : { ...photo, name }));
}

const sources = {
  file: { icon: 'document-attach-outline', words: 'Choose a file', pick: pickDocuments },
  camera: { icon: 'camera-outline', words: 'Take a photo', pick: photographPage },
} as const;

interface Props {
  jobId: string;
  source?: keyof typeof sources;
  label?: string;
  grow?: boolean;
}

export function AddDocumentButton({ jobId, source = 'file', label, grow }: Props) {
  const { add } = useAttachmentEdits(jobId);
  const { timeZone } = useProfile().dealership;
  const { icon, words, pick } = sources[source];
  return (
    <Button
      variant="plain"
      grow={grow}
      compact={!grow}
      icon={icon}
      label={label ?? words}
      onPress={() => add(pick(timeZone), { kind: 'document' }, (name) => `Document: ${name}`)}
    />
  );
}
