import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const A4_POINTS = { width: 595, height: 842 };
/** Android takes its margins from the page's CSS, and iOS from here. */
const margins = { top: 45, right: 45, bottom: 45, left: 45 };

export const PDF_ACTION = 'Share as PDF';

export async function sharePdf(title: string, html: string) {
  // Expo Go on Android keeps the printer's own file out of the app's reach.
  const { base64 } = await printToFileAsync({ html, margins, base64: true, ...A4_POINTS });
  if (!base64) throw new Error('The phone could not make the PDF.');
  const named = new File(Paths.cache, `${title.replace(/[^\w-]+/g, '-')}.pdf`);
  named.write(base64, { encoding: 'base64' });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
}
