import type { EmbeddedPageProps } from './EmbeddedPage';

export function EmbeddedPage({ url, title }: EmbeddedPageProps) {
  return <iframe src={url} title={title} style={{ flex: 1, border: 0 }} />;
}
