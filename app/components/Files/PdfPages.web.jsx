// pdf.js's own viewer draws only the pages in view, each with a text layer for selection and screen readers.
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { loadPdfJs, openPdf } from '../../services/files/pdfJs.web';
import { clampZoom } from './zoom';

const SCROLLER = { position: 'absolute', inset: 0, overflow: 'auto', scrollbarGutter: 'stable both-edges' };

async function createViewer(container, signal, onPage) {
  const { AnnotationEditorType, AnnotationMode, EventBus, PDFViewer } = await loadPdfJs();
  const eventBus = new EventBus();
  const viewer = new PDFViewer({
    container,
    eventBus,
    abortSignal: signal,
    // Filled-in form fields are drawn, and cannot be edited.
    annotationMode: AnnotationMode.ENABLE,
    annotationEditorMode: AnnotationEditorType.DISABLE,
    enableAutoLinking: false,
    removePageBorders: true,
  });
  const fit = () => {
    if (container.clientWidth > 0) viewer.currentScaleValue = 'auto';
  };
  const resizes = new ResizeObserver(fit);
  const reportPage = () => onPage({ number: viewer.currentPageNumber, count: viewer.pagesCount });

  eventBus.on('pagechanging', reportPage);
  eventBus.on('pagesinit', () => {
    fit();
    reportPage();
    resizes.observe(container, { box: 'border-box' });
  });
  signal.addEventListener('abort', () => resizes.disconnect());
  return viewer;
}

export default function PdfPages({ ref, file, password, onPage, onLocked, onError }) {
  const container = useRef();
  const viewer = useRef();
  const fittedScale = useRef();
  const reportPage = useEffectEvent(onPage);
  const reportFailure = useEffectEvent((error) =>
    error.name === 'PasswordException' ? onLocked() : onError(error.code === 'offline' ? error : undefined),
  );

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const opening = openPdf(file, password);
    opening
      .then(async (pdf) => {
        if (signal.aborted) return;
        viewer.current = await createViewer(container.current, signal, (page) => reportPage(page));
        viewer.current.setDocument(pdf);
      })
      .catch((error) => signal.aborted || reportFailure(error));
    return () => {
      controller.abort();
      viewer.current?.setDocument(null);
      opening.then(
        (pdf) => pdf.destroy(),
        () => 'Reported above',
      );
    };
  }, [file, password]);

  useImperativeHandle(ref, () => ({
    zoomBy(factor) {
      const { currentScale, currentScaleValue } = viewer.current;
      if (currentScaleValue === 'auto') fittedScale.current = currentScale;
      const zoom = clampZoom((currentScale / fittedScale.current) * factor);
      viewer.current.currentScale = fittedScale.current * zoom;
    },
    goToPage(number) {
      viewer.current.currentPageNumber = number;
    },
  }));

  return (
    // eslint-disable-next-line jsx-a11y/no-noninteractive-tabindex -- A scrolling region must be reachable by keyboard.
    <div ref={container} role="document" aria-label={file.name} tabIndex={0} style={SCROLLER}>
      <div className="pdfViewer" />
    </div>
  );
}
