import type { Media } from '@workshop/core/api/media';
import { View } from 'react-native';
import { mergeAttachments, type Attachment } from '../attachments/attachment';
import { useMediaActions } from '../attachments/useAttachments';
import { DocumentRow } from './DocumentRow';

/** A photo that another system sent for no finding has no other place to be seen. */
export const isDocument = ({ kind, vhcItemId }: Attachment) => kind !== 'video' && !vhcItemId;

interface Props {
  jobId: string;
  documents: readonly Media[];
  editable?: boolean;
}

/** Documents that were read with something else, such as a past visit, and any on their way to join them. */
export function DocumentList({ jobId, documents, editable }: Props) {
  const shown = mergeAttachments(documents, useMediaActions(jobId)).filter(isDocument);
  if (shown.length === 0) return null;
  return (
    <View>
      {shown.map((document) => (
        <DocumentRow key={document.id} jobId={jobId} document={document} editable={editable} />
      ))}
    </View>
  );
}
