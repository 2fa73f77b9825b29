import {
  AnnotationMode,
  getDocument,
  GlobalWorkerOptions,
  TouchManager,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import {
  EventBus,
  PDFLinkService,
  PDFViewer,
} from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import { listenForCommands, reportFailure, sendEvent } from './bridge';

const END_TOLERANCE_PX = 48;
const MIN_ZOOM = 0.5;
const MAX_ZOOM = 5;
const REDRAW_DELAY_MS = 300;
/** iOS discards canvases once their total memory passes its limit. */
const MAX_CANVAS_PIXELS = 5 * 1024 * 1024;

GlobalWorkerOptions.workerSrc = workerUrl;

const container = document.createElement('div');
container.className = 'container';
container.appendChild(document.createElement('div')).className = 'pdfViewer';
document.body.append(container);

const eventBus = new EventBus();
const linkService = new PDFLinkService({ eventBus });
// PDFViewer renders only the pages near the viewport and releases the others.
const viewer = new PDFViewer({
  container,
  eventBus,
  linkService,
  annotationMode: AnnotationMode.ENABLE,
  removePageBorders: true,
  maxCanvasPixels: MAX_CANVAS_PIXELS,
});
linkService.setViewer(viewer);

const chunks: Uint8Array<ArrayBuffer>[] = [];
let pageWidthScale = 1;

function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  const binary = atob(base64);
  return new Uint8Array(binary.length).map((_, index) =>
    binary.charCodeAt(index),
  );
}

function resolveAssetUrl(path: string): string {
  return new URL(path, document.baseURI).href;
}

async function openDocument(): Promise<void> {
  const pdfDocument = await getDocument({
    data: await new Blob(chunks.splice(0)).arrayBuffer(),
    cMapUrl: resolveAssetUrl('cmaps/'),
    iccUrl: resolveAssetUrl('iccs/'),
    standardFontDataUrl: resolveAssetUrl('standard_fonts/'),
    wasmUrl: resolveAssetUrl('wasm/'),
  }).promise;
  viewer.setDocument(pdfDocument);
  linkService.setDocument(pdfDocument);
}

function fitPageWidth(): void {
  if (viewer.pagesCount > 0) {
    viewer.currentScaleValue = 'page-width';
    pageWidthScale = viewer.currentScale;
  }
}

function changeZoom(scaleFactor: number, origin?: [number, number]): void {
  const scale = Math.min(
    Math.max(viewer.currentScale * scaleFactor, pageWidthScale * MIN_ZOOM),
    pageWidthScale * MAX_ZOOM,
  );
  viewer.updateScale({
    scaleFactor: scale / viewer.currentScale,
    origin,
    drawingDelay: REDRAW_DELAY_MS,
  });
}

function reportPage(): void {
  sendEvent({
    type: 'page',
    pageNumber: viewer.currentPageNumber,
    pageCount: viewer.pagesCount,
  });
}

function reportEndOnce(): void {
  const { scrollTop, clientHeight, scrollHeight } = container;
  if (
    scrollTop > 0 &&
    scrollTop + clientHeight >= scrollHeight - END_TOLERANCE_PX
  ) {
    container.removeEventListener('scroll', reportEndOnce);
    sendEvent({ type: 'end' });
  }
}

/** Hands a web link to the app, so that the WebView never leaves this page. */
function interceptLink(event: MouseEvent): void {
  const link = (event.target as Element).closest('a');
  if (link && !event.defaultPrevented) {
    event.preventDefault();
    sendEvent({ type: 'link', url: link.href });
  }
}

eventBus.on('pagesinit', fitPageWidth);
eventBus.on('pagerendered', reportPage, { once: true });
eventBus.on('pagechanging', reportPage);
window.addEventListener('resize', fitPageWidth);
container.addEventListener('scroll', reportEndOnce);
container.addEventListener('click', interceptLink);

new TouchManager({
  container,
  signal: new AbortController().signal,
  onPinching: (
    origin: [number, number],
    previousDistance: number,
    distance: number,
  ) => changeZoom(distance / previousDistance, origin),
});

listenForCommands(command => {
  switch (command.type) {
    case 'chunk':
      chunks.push(decodeBase64(command.base64));
      break;
    case 'open':
      openDocument().catch(reportFailure);
      break;
    case 'zoom':
      changeZoom(command.scaleFactor);
      break;
  }
});
sendEvent({ type: 'ready' });
