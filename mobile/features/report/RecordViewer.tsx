import { WebView } from 'react-native-webview';

export function RecordViewer({ title, html }: { title: string; html: string }) {
  return <WebView aria-label={title} source={{ html }} javaScriptEnabled={false} />;
}
