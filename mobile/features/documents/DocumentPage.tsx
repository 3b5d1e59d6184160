import type { Media } from '@workshop/core/api/media';
import { useState } from 'react';
import { EmptyState, ErrorState } from '../../components';
import { useIsOnline, useSession } from '../../contexts/session';
import { EmbeddedPage } from '../../services/pages/EmbeddedPage';
import { useTheme } from '../../styles';

/** Android's web view cannot show a PDF, so every platform uses the server's own viewer page. */
export function DocumentPage({ media }: { media: Media }) {
  const { serverUrl } = useSession().connection;
  const scheme = useTheme().dark ? 'dark' : 'light';
  const online = useIsOnline();
  // A document that is open stays open when the signal goes, or when its address is renewed.
  const [opened, setOpened] = useState(online ? media.url : null);
  const [failed, setFailed] = useState(false);
  if (!opened && online && !failed && media.url) setOpened(media.url);
  if (!opened) {
    return online ? (
      <ErrorState
        error="The connection failed, or the phone closed the document to free memory."
        onRetry={() => setFailed(false)}
      />
    ) : (
      <EmptyState
        icon="cloud-offline-outline"
        title="Documents need a connection"
        message="This one opens as soon as you are back online."
      />
    );
  }
  const page = new URLSearchParams({ file: opened, type: media.mime, scheme });
  return (
    <EmbeddedPage
      url={`${serverUrl}/viewer/#${page}`}
      title={media.fileName}
      onError={() => {
        setOpened(null);
        setFailed(online);
      }}
    />
  );
}
