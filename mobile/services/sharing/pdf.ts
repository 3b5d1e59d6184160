import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const A4_POINTS = { width: 595, height: 842 };
/** Android takes its margins from the page's CSS, and iOS from here. */
const margins = { top: 45, right: 45, bottom: 45, left: 45 };

export const PDF_ACTION = 'Share as PDF';

export async function sharePdf(title: string, html: string) {
  const printed = await printToFileAsync({ html, margins, ...A4_POINTS });
  const named = new File(Paths.cache, `${title.replace(/[^\w-]+/g, '-')}.pdf`);
  await new File(printed.uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
}
