export function RecordViewer({ title, html }: { title: string; html: string }) {
  return <iframe title={title} srcDoc={html} sandbox="allow-same-origin" style={{ flex: 1, border: 0 }} />;
}
