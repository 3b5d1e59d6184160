import { BackHeader, Loaded, Screen } from '../components';
import { useServerData } from '../contexts/serverData';
import { DocumentPage } from '../features/documents/DocumentPage';
import type { ScreenProps } from './navigation/routes';

export function DocumentViewerScreen({ route }: ScreenProps<'DocumentViewer'>) {
  const query = useServerData('getMedia', { params: { id: route.params.mediaId } });
  return (
    <Screen scroll={false} width="wide" header={<BackHeader title={query.data?.fileName ?? 'Document'} />}>
      <Loaded query={query}>{(media) => <DocumentPage media={media} />}</Loaded>
    </Screen>
  );
}
