export const PDF_ACTION = 'Print or save as PDF';

/** A browser makes its PDF in the print dialog. */
export async function sharePdf(title: string, html: string) {
  const frame = Object.assign(document.createElement('iframe'), { title, srcdoc: html });
  // Some browsers print a blank page for a frame that is not displayed.
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}
