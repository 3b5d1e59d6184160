import { WebView } from 'react-native-webview';

export interface EmbeddedPageProps {
  url: string;
  title: string;
  onError(): void;
}

/** Fills its parent with a page of our own server. */
export function EmbeddedPage({ url, title, onError }: EmbeddedPageProps) {
  return (
    <WebView
      source={{ uri: url }}
      aria-label={title}
      onError={onError}
      onHttpError={onError}
      // The system may stop the page's process to free memory, which leaves the view blank.
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
