import type { Job } from '@workshop/core/api/jobs';
import { MAX_MEGABYTES } from '@workshop/core/media/limits';
import { FlatList } from 'react-native';
import { EmptyState, ErrorState, Footer, LoadingState, Row, useListStyle } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { useAttachments } from '../attachments/useAttachments';
import { AddDocumentButton } from './AddDocumentButton';
import { isDocument } from './DocumentList';
import { DocumentRow } from './DocumentRow';

export function DocumentsTab({ job }: { job: Job }) {
  const { attachments, loaded, error, refetch } = useAttachments(job.id);
  const editable = useProfile().user.role !== 'parts';
  const hint = editable
    ? `Add a bulletin, diagram or test sheet: a PDF or an image of up to ${MAX_MEGABYTES.document} MB.`
    : 'Documents that the workshop adds to this job will be listed here.';
  const unloaded = error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  return (
    <>
      <FlatList
        keyboardShouldPersistTaps="handled"
        data={attachments.filter(isDocument).reverse()}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DocumentRow jobId={job.id} document={item} editable={editable} />}
        contentContainerStyle={[useListStyle(), { gap: 0, paddingTop: 0 }]}
        ListEmptyComponent={
          loaded ? <EmptyState icon="documents-outline" title="No documents yet" message={hint} /> : unloaded
        }
      />
      {editable && (
        <Footer>
          <Row wrap>
            <AddDocumentButton grow jobId={job.id} source="camera" />
            <AddDocumentButton grow jobId={job.id} />
          </Row>
        </Footer>
      )}
    </>
  );
}
