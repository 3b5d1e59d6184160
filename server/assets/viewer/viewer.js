// The file's address comes after the #, so that its pass is in no request for this page.
const given = new URLSearchParams(location.hash.slice(1));
const file = given.get('file') ?? '';
document.documentElement.className = given.get('scheme') === 'dark' ? 'dark' : '';

const [scroller, message, tools, place] = ['scroller', 'message', 'tools', 'place'].map((id) =>
  document.getElementById(id),
);
const library = (path) => new URL(`pdfjs/${path}`, location.href).href;

/** Like `showImage`, it resolves with a function that sets the zoom, where 1 fits the width. */
async function showPdf() {
  const pdfjs = await import(library('legacy/build/pdf.min.mjs'));
  const { EventBus, PDFViewer } = await import(library('legacy/web/pdf_viewer.mjs'));
  pdfjs.GlobalWorkerOptions.workerSrc = library('legacy/build/pdf.worker.min.mjs');
  const pdf = await pdfjs.getDocument({
    url: file,
    isEvalSupported: false,
    cMapUrl: library('cmaps/'),
    iccUrl: library('iccs/'),
    standardFontDataUrl: library('standard_fonts/'),
    wasmUrl: library('wasm/'),
  }).promise;

  const eventBus = new EventBus();
  const viewer = new PDFViewer({
    container: scroller,
    eventBus,
    removePageBorders: true,
    annotationMode: pdfjs.AnnotationMode.ENABLE,
    annotationEditorMode: pdfjs.AnnotationEditorType.DISABLE,
  });
  const showPlace = () => (place.textContent = `Page ${viewer.currentPageNumber} of ${pdf.numPages}`);
  eventBus.on('pagechanging', showPlace);
  const laidOut = new Promise((resolve) => eventBus.on('pagesinit', resolve));
  viewer.setDocument(pdf);
  await viewer.firstPagePromise;
  await laidOut;
  showPlace();
  return (zoom) => {
    viewer.currentScaleValue = 'auto';
    if (zoom !== 1) viewer.currentScale *= zoom;
  };
}

async function showImage() {
  const image = Object.assign(new Image(), { src: file, alt: 'The document' });
  await image.decode();
  scroller.firstElementChild.append(image);
  return (zoom) => (image.style.width = `${zoom * Math.min(scroller.clientWidth, image.naturalWidth)}px`);
}

function explain(error) {
  if (error.name === 'PasswordException') return 'This PDF has a password. Add a copy that has none.';
  if (error.name === 'InvalidPDFException') return 'This PDF is damaged. Ask for it to be added again.';
  return 'This document could not be loaded. Check your connection, go back and open it again.';
}

try {
  if (!/^\/media\/[\w-]+\/file\?/.test(file)) throw new Error('Only a stored file can be shown.');
  const setZoom = await (given.get('type') === 'application/pdf' ? showPdf() : showImage());
  let zoom = 1;
  const zoomBy = (factor) => setZoom((zoom = Math.min(8, Math.max(0.5, zoom * factor))));
  document.getElementById('larger').onclick = () => zoomBy(Math.SQRT2);
  document.getElementById('smaller').onclick = () => zoomBy(Math.SQRT1_2);
  addEventListener('resize', () => zoomBy(1));
  zoomBy(1);
  message.hidden = true;
  tools.hidden = false;
} catch (error) {
  message.textContent = explain(error);
}
